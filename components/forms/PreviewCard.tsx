import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LedgerLine } from '@/components/layouts/LedgerLine';
import { Caption, ThemedText } from '@/components/layouts/ThemedText';
import { formatDifference, formatWon } from '@/format/amounts';
import { formatDay } from '@/format/dates';
import { usePreview } from '@/hooks/usePreview';
import type { Comparison } from '@/payroll/preview';

import { Group } from './Group';

function Compared(props: Comparison & { title: string; testID: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View testID={props.testID} style={styles.lines}>
      <ThemedText variant="titleSmall">{props.title}</ThemedText>
      <LedgerLine label={t('preview.before')} value={formatWon(props.before)} />
      <LedgerLine label={t('preview.after')} value={formatWon(props.after)} />
      <LedgerLine
        label={t('preview.difference')}
        value={formatDifference(props.difference)}
        tone="primary"
      />
    </View>
  );
}

export function PreviewCard(): ReactElement | null {
  const { t } = useTranslation();
  const preview = usePreview();
  if (!preview) return null;
  const { reflected, today, unchangedBecause } = preview;
  return (
    <Group legend={t('preview.title')}>
      {reflected.day > today.day && (
        <Compared
          testID="preview-reflected"
          title={t('preview.reflected', { date: formatDay(reflected.day) })}
          {...reflected}
        />
      )}
      <Compared testID="preview-today" title={t('preview.today')} {...today} />
      {unchangedBecause && <Caption>{t(`preview.${unchangedBecause}`)}</Caption>}
    </Group>
  );
}

/** The difference alone, for beside the Save button. */
export function PreviewHeadline(): ReactElement | null {
  const { t } = useTranslation();
  const preview = usePreview();
  const headline = [preview?.reflected, preview?.today].find((row) => row?.difference);
  if (!headline) return null;
  return (
    <LedgerLine
      testID="preview-headline"
      tone="primary"
      label={t('preview.headline', { date: formatDay(headline.day) })}
      value={formatDifference(headline.difference)}
    />
  );
}

const styles = StyleSheet.create({ lines: { gap: 4 } });
