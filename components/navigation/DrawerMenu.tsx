import {
  type DrawerContentComponentProps,
  DrawerContentScrollView,
  useDrawerStatus,
} from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Glyph } from '@/components/layouts/Glyph';
import { Inert } from '@/components/layouts/Inert';
import { ThemedText } from '@/components/layouts/ThemedText';
import { TOUCH_TARGET } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';

const ITEMS = [
  ['Home', 'home-outline'],
  ['History', 'history'],
  ['Settings', 'cog-outline'],
  ['About', 'information-outline'],
] as const;

export function DrawerMenu({
  state,
  navigation,
  descriptors,
}: DrawerContentComponentProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const current = state.routes[state.index]!;
  const permanent = descriptors[current.key]?.options.drawerType === 'permanent';
  const closed = useDrawerStatus() === 'closed' && !permanent;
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
        {ITEMS.map(([name, icon]) => {
          const active = name === current.name;
          const tone = active ? 'onSoft' : 'onBar';
          return (
            <TouchableRipple
              borderless
              key={name}
              role="button"
              aria-current={active ? 'page' : undefined}
              accessibilityState={{ selected: active }}
              onPress={() => navigation.navigate(name)}
              style={[styles.pill, active && { backgroundColor: palette.soft }]}
            >
              <View style={styles.item}>
                <Glyph name={icon} color={palette[tone]} size={22} />
                <ThemedText
                  variant="labelLarge"
                  tone={tone}
                  maxFontSizeMultiplier={2}
                  style={styles.fill}
                >
                  {t(`screen.${name}`)}
                </ThemedText>
              </View>
            </TouchableRipple>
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
