import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconAction } from '@/components/layouts/Buttons';
import { ThemedText } from '@/components/layouts/ThemedText';
import { useLayout } from '@/hooks/useLayout';
import { usePalette } from '@/hooks/usePalette';

interface Props {
  title: string;
  /** Shows a back arrow in place of the menu button. */
  onBack?(): void;
  children?: ReactNode;
}

export function Header({ title, onBack, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const besideDrawer = useLayout().wide && !onBack;
  const edges = {
    paddingTop: top + 4,
    paddingLeft: besideDrawer ? 8 : left + 4,
    paddingRight: right + 4,
  };
  return (
    <View role="banner" style={[styles.header, edges, { backgroundColor: usePalette().bar }]}>
      {!besideDrawer && (
        <IconAction
          icon={onBack ? 'arrow-left' : 'menu'}
          label={t(onBack ? 'action.back' : 'action.openMenu')}
          onPress={onBack ?? (() => navigation.dispatch(DrawerActions.openDrawer()))}
        />
      )}
      <ThemedText
        role="heading"
        variant="titleLarge"
        tone="onBar"
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </ThemedText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingBottom: 4 },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
  title: { flex: 1, paddingHorizontal: 8, paddingVertical: 10 },
});
