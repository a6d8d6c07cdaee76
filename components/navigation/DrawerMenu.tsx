import {
  type DrawerContentComponentProps,
  DrawerContentScrollView,
  useDrawerStatus,
} from '@react-navigation/drawer';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/layouts/Glyph';
import { Inert } from '@/components/layouts/Inert';
import { ThemedText } from '@/components/layouts/ThemedText';
import { Touchable } from '@/components/layouts/Touchable';
import { TOUCH_TARGET } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import { DRAWER_SCREENS } from '@/models/routes';

const ICONS = {
  Home: 'home-outline',
  History: 'history',
  Leaving: 'calendar-arrow-right',
  Settings: 'cog-outline',
  About: 'information-outline',
} as const;

export function DrawerMenu({
  state,
  navigation,
  descriptors,
}: DrawerContentComponentProps): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const current = state.routes[state.index]!;
  const permanent = descriptors[current.key]?.options.drawerType === 'permanent';
  const closed = useDrawerStatus() === 'closed' && !permanent;
  // It is not drawn until it first opens, so that the first number does not wait for it.
  const [needed, setNeeded] = useState(Platform.OS !== 'web');
  if (!closed && !needed) setNeeded(true);
  if (!needed) return null;
  return (
    <Inert when={closed} role="navigation" style={styles.fill}>
      <DrawerContentScrollView>
        <ThemedText
          variant="headlineSmall"
          tone="onBar"
          maxFontSizeMultiplier={1.5}
          style={styles.name}
        >
          {t('appName')}
        </ThemedText>
        {DRAWER_SCREENS.map((name) => {
          const active = name === current.name;
          const tone = active ? 'onSoft' : 'onBar';
          return (
            <Touchable
              borderless
              key={name}
              aria-current={active ? 'page' : undefined}
              accessibilityState={{ selected: active }}
              onPress={() => (active ? navigation.closeDrawer() : navigation.navigate(name))}
              style={[styles.pill, active && { backgroundColor: palette.soft }]}
            >
              <View style={styles.item}>
                <Glyph name={ICONS[name]} color={palette[tone]} size={22} />
                <ThemedText
                  variant="labelLarge"
                  tone={tone}
                  maxFontSizeMultiplier={2}
                  style={styles.fill}
                >
                  {t(`screen.${name}`)}
                </ThemedText>
              </View>
            </Touchable>
          );
        })}
      </DrawerContentScrollView>
    </Inert>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  name: { paddingHorizontal: 14, paddingBottom: 24 },
  pill: { borderRadius: TOUCH_TARGET / 2, marginBottom: 4 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
  },
});
