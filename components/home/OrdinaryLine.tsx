import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LiveAmount } from '@/components/counters/LiveAmount';
import { Glyph } from '@/components/layouts/Glyph';
import { LedgerLine } from '@/components/layouts/LedgerLine';
import { Touchable } from '@/components/layouts/Touchable';
import { useGoTo } from '@/hooks/useGoTo';
import { usePalette } from '@/hooks/usePalette';
import type { OrdinaryBasis } from '@/payroll/accrual';

interface Props {
  basis: OrdinaryBasis;
  testID?: string;
}

/** The higher figure on the ordinary wage. A tap explains it, and asks what it still needs. */
export function OrdinaryLine({ basis: { amount, upTo, entryId }, testID }: Props): ReactElement {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const label = t(upTo ? 'severance.ordinaryUpTo' : 'severance.ordinary');
  return (
    <Touchable onPress={() => goTo('OrdinaryWage', { id: entryId })} style={styles.target}>
      <View style={styles.row}>
        <View style={styles.line}>
          <LedgerLine
            label={label}
            value={<LiveAmount testID={testID} label={label} line={amount} />}
          />
        </View>
        <Glyph name="chevron-right" color={usePalette().quiet} size={18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: 44, marginVertical: -10, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  line: { flex: 1 },
});
