import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import * as fields from '@/format/fields';

import { type Form, useSchemaForm } from './useSchemaForm';

type Payout<Value> = Record<'stated' | 'payslips', Value>;

const stated = fields.orBlank(fields.amount(null), null);
const payslips = fields.orBlank(fields.asPay(fields.won(null)), null);
const SCHEMA = v.object({ stated, payslips });

/** Amounts to hold against the app's. Nothing is saved, so they are checked as they are typed. */
export function usePayoutForm(): Payout<number | null> & { form: Form<Payout<string>, unknown> } {
  const form = useSchemaForm<Payout<string>, unknown>(
    SCHEMA,
    { stated: '', payslips: '' },
    'onChange',
  );
  const text = useWatch({ control: form.control, name: ['stated', 'payslips'] });
  return { form, stated: fields.read(stated, text[0]), payslips: fields.read(payslips, text[1]) };
}
