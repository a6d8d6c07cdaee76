import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextLink } from '@/components/layouts/Buttons';
import { Caption } from '@/components/layouts/ThemedText';
import { CARD_GAP, RADIUS } from '@/constants/layout';
import { formatInstant } from '@/format/dates';
import { useMinute } from '@/hooks/useFigures';
import { usePalette } from '@/hooks/usePalette';
import type { WorkedStep } from '@/payroll/working';

import { Working } from './Working';

interface Props {
  /** The card's title. */
  of: string;
  onHero?: boolean;
  /** Shares the last line of the card with the link that opens these. */
  beside: ReactNode;
  stepsAt(now: number): WorkedStep[];
  /** Follows the working: notes, and the way to the card's form. */
  children: ReactNode;
}

/** It holds still for a minute at a time, long enough to redo on a calculator. */
function WorkingNow({ stepsAt }: Pick<Props, 'stepsAt'>): ReactElement {
  const { t } = useTranslation();
  const now = useMinute();
  return (
    <>
      <Caption>{t('breakdown.asOf', { time: formatInstant(now, 'time') })}</Caption>
      <Working steps={stepsAt(now)} />
    </>
  );
}

/** The foot of a card, which opens how its figure comes about. */
export function Details({ of, onHero, beside, stepsAt, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { card } = usePalette();
  const [open, setOpen] = useState(false);
  const label = t('breakdown.title');
  return (
    <>
      <View style={styles.foot}>
        <View style={styles.beside}>{beside}</View>
        <TextLink
          label={label}
          name={`${label}: ${of}`}
          tone={onHero ? 'onHero' : 'quiet'}
          expanded={open}
          onPress={() => setOpen(!open)}
        />
      </View>
      {open && (
        <View style={[styles.details, onHero && [styles.sheet, { backgroundColor: card }]]}>
          <WorkingNow stepsAt={stepsAt} />
          {children}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The links are taller than their words, so they reach into the padding.
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    marginTop: -8,
    marginBottom: -12,
  },
  beside: { flexGrow: 1, flexShrink: 1, flexBasis: 110, alignItems: 'flex-start' },
  details: { gap: CARD_GAP, marginTop: 4 },
  sheet: { marginHorizontal: -12, marginBottom: -8, padding: 12, borderRadius: RADIUS.row },
});
