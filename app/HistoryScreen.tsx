import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/layouts/Backdrop';
import { TextButton } from '@/components/layouts/Buttons';
import { StorageNotice } from '@/components/layouts/StorageNotice';
import { Caption } from '@/components/layouts/ThemedText';
import { RecordRow } from '@/components/lists/RecordRow';
import { Header } from '@/components/navigation/Header';
import { GUTTER } from '@/constants/layout';
import { useGoTo } from '@/hooks/useGoTo';
import { useGrowingList } from '@/hooks/useGrowingList';
import { useHistory } from '@/hooks/useHistory';
import { useLayout } from '@/hooks/useLayout';
import { usePalette } from '@/hooks/usePalette';

const CLEAR_OF_BUTTON = 96;

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { rows, open, remove } = useHistory();
  const list = useGrowingList(rows);
  const goTo = useGoTo();
  const { listWidth } = useLayout();
  const { bottom, right } = useSafeAreaInsets();
  const { primary, onPrimary } = usePalette();
  return (
    <Backdrop>
      <Header title={t('screen.History')} />
      <FlatList
        role="main"
        {...list}
        keyExtractor={({ record }) => record.id}
        windowSize={7}
        contentContainerStyle={[
          styles.list,
          { width: listWidth, paddingBottom: bottom + CLEAR_OF_BUTTON },
        ]}
        ListHeaderComponent={
          <View style={styles.intro}>
            <StorageNotice />
            <Caption>{t('history.hint')}</Caption>
            <TextButton label={t('absence.add')} onPress={() => goTo('Absence')} />
          </View>
        }
        renderItem={({ item }) => (
          <RecordRow {...item} width={listWidth} onEdit={open} onDelete={remove} />
        )}
      />
      <FAB
        icon="plus"
        animated={false}
        color={onPrimary}
        accessibilityLabel={t('history.add')}
        onPress={() => goTo('Entry')}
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
  intro: { gap: 12, paddingBottom: 4 },
  add: { position: 'absolute' },
});
