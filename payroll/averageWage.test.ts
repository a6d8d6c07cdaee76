import * as fc from 'fast-check';

import { life, SEEDED } from '@/tests/support/arbitraries';
import { away, planOf, SALARIED } from '@/tests/support/samples';
import { dayAt, dayOf } from '@/units/days';

import { severanceOn } from './severance';

test('an absence changes neither the state nor the days of service', () =>
  fc.assert(
    fc.property(life, (sample) => {
      const standing = (absences) => {
        const { state, countedDays } = severanceOn(
          planOf({ ...sample, absences }),
          dayAt(sample.now),
        );
        return [state, countedDays];
      };
      expect(standing(sample.absences)).toEqual(standing([]));
    }),
    SEEDED,
  ));

test('for someone absent from the first day, absences are ignored', () => {
  const amount = (absences) =>
    severanceOn(planOf({ ...SALARIED, absences }), dayOf('2027-01-06')).accrual.amount;
  expect(amount([away('2025-01-06', null)])).toEqual(amount([]));
});
