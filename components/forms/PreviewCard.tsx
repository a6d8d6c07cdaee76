import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LedgerLine } from '@/components/layouts/LedgerLine';
import { Caption, ThemedText } from '@/components/layouts/ThemedText';
import { formatDifference, formatWon } from '@/format/amounts';
import { formatDay } from '@/format/dates';
import type { EntryPreview, EntryText } from '@/hooks/useEntryForm';
import type { Comparison } from '@/payroll/preview';

import { Group } from './Group';

interface Props {
  previewOf(text: EntryText): EntryPreview | null;
}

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

export function PreviewCard({ previewOf }: Props): ReactElement | null {
  const { t } = useTranslation();
  const preview = previewOf(useWatch() as EntryText);
  if (!preview) return null;
  const { reflected, today, note } = preview;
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
      {note && <Caption>{t(`preview.${note}`)}</Caption>}
    </Group>
  );
}

const styles = StyleSheet.create({ lines: { gap: 4 } });
