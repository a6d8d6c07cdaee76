import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CheckRow } from '@/components/forms/ToggleRows';
import { ButtonRow, TextButton } from '@/components/layouts/Buttons';
import { Notice } from '@/components/layouts/Notice';
import { Scroller } from '@/components/layouts/Scroller';
import { ThemedText } from '@/components/layouts/ThemedText';
import { GUTTER, PHONE_SHORT_SIDE } from '@/constants/layout';
import { formatWon } from '@/format/amounts';
import { datedMilestones } from '@/format/milestones';
import { useMotion } from '@/hooks/useAccessibility';
import { useAmounts } from '@/hooks/useAmounts';
import { useCramped } from '@/hooks/useLayout';
import { usePalette } from '@/hooks/usePalette';
import type { Milestone } from '@/models/stored';
import { spanOn } from '@/payroll/plan';
import { sharing } from '@/services/sharing';
import { useReady } from '@/stores/saved';
import { dayAt } from '@/units/days';

import { Confetti } from './Confetti';
import { MilestoneCard } from './MilestoneCard';
import { Overlay } from './Overlay';

interface Props {
  milestones: Milestone[];
  onClose(): void;
}

export function Celebration({ milestones, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // Over the desk clock, a phone has no room to stack the parts.
  const short = width > height && height < PHONE_SHORT_SIDE;
  const cramped = useCramped();
  const { hidden } = useAmounts();
  const motion = useMotion();
  const day = dayAt(Math.max(...milestones.map(({ reachedAt }) => Date.parse(reachedAt))));
  const monthly = useReady(({ plan }) => spanOn(plan, day).monthly);
  const card = useRef<View>(null);
  const [withPay, setWithPay] = useState(false);
  const [failed, setFailed] = useState(false);

  const dated = datedMilestones(milestones, hidden);
  // Two dates give the salary away, so without the pay the card holds only the latest.
  const offCard = withPay ? [] : dated.slice(0, -1);
  const { dark } = usePalette();

  async function share(): Promise<void> {
    setFailed(false);
    if (card.current) await sharing.shareCard(card.current).catch(() => setFailed(true));
  }

  const buttons = (
    <ButtonRow>
      <TextButton label={t('action.close')} testID="close-celebration" onPress={onClose} />
      <TextButton filled label={t('milestone.makeCard')} testID="make-card" onPress={share} />
    </ButtonRow>
  );
  return (
    <Overlay label={t('milestone.heading')} onClose={onClose}>
      <View testID="celebration" style={styles.fill}>
        <StatusBar style={dark ? 'light' : 'dark'} />
        <Scroller centred maxWidth={short ? 760 : 392} footer={buttons}>
          <View style={[styles.parts, short && styles.sideBySide, { marginTop: top }]}>
            <View style={short && styles.wider}>
              <MilestoneCard
                ref={card}
                compact={short || cramped}
                milestones={dated.slice(offCard.length)}
                pay={withPay ? formatWon(monthly) : null}
              />
            </View>
            <View style={[styles.parts, short && styles.fill]}>
              <ThemedText
                role="heading"
                variant="headlineLarge"
                maxFontSizeMultiplier={1.3}
                style={styles.heading}
              >
                {t('milestone.heading')}
              </ThemedText>
              {offCard.map(({ lines, date }) => (
                <ThemedText key={date} style={styles.heading}>
                  {[...lines, date].join(' · ')}
                </ThemedText>
              ))}
              <CheckRow title={t('milestone.includePay')} value={withPay} onChange={setWithPay} />
              {failed && <Notice role="alert" text={t('milestone.shareFailed')} />}
            </View>
          </View>
        </Scroller>
        {motion && <Confetti />}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wider: { flex: 1.3 },
  parts: { gap: GUTTER },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  heading: { textAlign: 'center' },
});
