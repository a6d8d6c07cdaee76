import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Glyph, type GlyphName } from '@/components/layouts/Glyph';
import { Caption } from '@/components/layouts/ThemedText';
import { usePalette } from '@/hooks/usePalette';
import type { AwakeStatus } from '@/hooks/useScreenAwake';
import { DESK_FACES, type Profile } from '@/models/stored';

interface Props {
  awake: AwakeStatus | null;
  face: Profile['deskFace'];
}

export const STATUS_HEIGHT = 20;

const ICONS: Record<AwakeStatus, GlyphName> = {
  charging: 'lightning-bolt',
  keptOn: 'lightbulb-on-outline',
  unplugged: 'battery-outline',
  unknown: 'battery-unknown',
  refused: 'alert-circle-outline',
};

/** Whether the screen will stay on, and which of the faces this is. */
export function DeskStatus({ awake, face }: Props): ReactElement {
  const { t } = useTranslation();
  const { quiet, rule } = usePalette();
  return (
    <View style={styles.row}>
      {awake && <Glyph name={ICONS[awake]} color={quiet} size={16} />}
      <Caption testID="desk-awake" maxFontSizeMultiplier={1.1} style={styles.words}>
        {awake ? t(`desk.${awake}`) : ''}
      </Caption>
      {DESK_FACES.map((each) => (
        <View key={each} style={[styles.dot, { backgroundColor: each === face ? quiet : rule }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: STATUS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: 8,
  },
  words: { flex: 1 },
  dot: { width: 7, height: 7, borderRadius: 4 },
});
