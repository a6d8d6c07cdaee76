import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/layouts/Card';
import { ThemedText } from '@/components/layouts/ThemedText';
import { GUTTER } from '@/constants/layout';

import { Overlay } from './Overlay';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

export function Dialog({ title, onClose, children }: Props): ReactElement {
  return (
    <Overlay label={title} onClose={onClose}>
      {/* Otherwise the first tap only puts the keyboard away. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.shade}
        contentContainerStyle={styles.centre}
      >
        <Card style={styles.dialog}>
          <ThemedText role="heading" variant="titleLarge">
            {title}
          </ThemedText>
          {children}
        </Card>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  shade: { backgroundColor: 'rgba(0, 0, 0, 0.6)' },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: GUTTER },
  dialog: { width: '100%', maxWidth: 400, gap: GUTTER },
});
