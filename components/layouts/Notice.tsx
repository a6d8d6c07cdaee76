import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAccessibility';
import { useCramped } from '@/hooks/useLayout';
import { usePalette } from '@/hooks/usePalette';

import { IconAction, TextLink } from './Buttons';
import { Glyph, type GlyphName } from './Glyph';
import { ThemedText } from './ThemedText';

interface Props extends Pick<ViewProps, 'testID' | 'role'> {
  text: string;
  title?: string;
  kind?: 'info' | 'warning';
  icon?: GlyphName;
  compact?: boolean;
  actions?: { label: string; onPress(): unknown }[];
  onDismiss?(): void;
  children?: ReactNode;
}

export function Notice(props: Props): ReactElement {
  const {
    text,
    title,
    kind = 'warning',
    icon,
    compact,
    actions = [],
    onDismiss,
    children,
    ...view
  } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const cramped = useCramped();
  const warns = kind === 'warning';
  const tone = warns ? 'onWarning' : 'onSoft';
  useAnnouncement(view.role === 'alert' ? text : undefined);
  return (
    <View
      style={[
        styles.notice,
        compact && styles.compact,
        { backgroundColor: warns ? palette.warning : palette.soft },
      ]}
      {...view}
    >
      {!cramped && (
        <Glyph
          name={icon ?? (warns ? 'alert-circle-outline' : 'information-outline')}
          color={palette[tone]}
          size={compact ? 18 : 20}
        />
      )}
      <View style={styles.words}>
        {title !== undefined && (
          <ThemedText variant="titleSmall" tone={tone}>
            {title}
          </ThemedText>
        )}
        <ThemedText variant={compact ? 'bodySmall' : 'bodyMedium'} tone={tone}>
          {text}
        </ThemedText>
        {children}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <TextLink key={action.label} tone={tone} {...action} />
            ))}
          </View>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconAction icon="close" tone={tone} label={t('action.dismiss')} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 12, borderRadius: RADIUS.row },
  compact: { gap: 8, paddingVertical: 8 },
  words: { flex: 1, gap: 4 },
  // The targets are larger than their words, so they reach into the padding.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 16,
    marginTop: -8,
    marginBottom: -10,
  },
  dismiss: { margin: -10 },
});
