import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/layouts/Backdrop';
import { StorageNotice } from '@/components/layouts/StorageNotice';
import { Caption } from '@/components/layouts/ThemedText';
import { EntryRow } from '@/components/lists/EntryRow';
import { Header } from '@/components/navigation/Header';
import { GUTTER } from '@/constants/layout';
import { useHistory } from '@/hooks/useHistory';
import { useLayout } from '@/hooks/useLayout';
import { usePalette } from '@/hooks/usePalette';

const CLEAR_OF_BUTTON = 96;

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { rows, open, remove } = useHistory();
  const { listWidth } = useLayout();
  const { bottom, right } = useSafeAreaInsets();
  const { primary, onPrimary } = usePalette();
  return (
    <Backdrop>
      <Header title={t('screen.History')} />
      <FlatList
        role="main"
        data={rows}
        keyExtractor={({ entry }) => entry.id}
        windowSize={2}
        contentContainerStyle={[
          styles.list,
          { width: listWidth, paddingBottom: bottom + CLEAR_OF_BUTTON },
        ]}
        ListHeaderComponent={
          <View style={styles.intro}>
            <StorageNotice />
            <Caption>{t('history.hint')}</Caption>
          </View>
        }
        renderItem={({ item }) => (
          <EntryRow {...item} width={listWidth} onEdit={open} onDelete={remove} />
        )}
      />
      <FAB
        icon="plus"
        color={onPrimary}
        accessibilityLabel={t('history.add')}
        onPress={() => open()}
        style={[
          styles.add,
          { bottom: bottom + GUTTER, right: right + GUTTER, backgroundColor: primary },
        ]}
      />
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', paddingTop: GUTTER, gap: 8 },
  intro: { gap: GUTTER, paddingBottom: 4 },
  add: { position: 'absolute' },
});
