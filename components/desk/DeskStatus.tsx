import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconAction } from '@/components/layouts/Buttons';
import { Glyph, type GlyphName } from '@/components/layouts/Glyph';
import { Caption } from '@/components/layouts/ThemedText';
import { TOUCH_TARGET } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import type { AwakeStatus } from '@/hooks/useScreenAwake';

interface Props {
  awake: AwakeStatus | null;
  onExit(): void;
}

const ICONS: Record<AwakeStatus, GlyphName> = {
  charging: 'lightning-bolt',
  keptOn: 'lightbulb-on-outline',
  unplugged: 'battery-outline',
  unknown: 'battery-unknown',
  refused: 'alert-circle-outline',
};

/** Whether the screen will stay on, and the exit, which never fades. */
export function DeskStatus({ awake, onExit }: Props): ReactElement {
  const { t } = useTranslation();
  const { quiet } = usePalette();
  return (
    <View style={styles.row}>
      <View style={styles.status}>
        {awake && (
          <>
            <Glyph name={ICONS[awake]} color={quiet} size={16} />
            <Caption testID="desk-awake" maxFontSizeMultiplier={1.3} style={styles.words}>
              {t(`desk.${awake}`)}
            </Caption>
          </>
        )}
      </View>
      <IconAction
        icon="close"
        tone="quiet"
        label={t('desk.exit')}
        testID="desk-exit"
        onPress={onExit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: TOUCH_TARGET },
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  words: { flexShrink: 1 },
});
