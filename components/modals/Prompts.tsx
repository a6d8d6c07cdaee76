import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { ButtonRow, TextButton } from '@/components/layouts/Buttons';
import { Card } from '@/components/layouts/Card';
import { ThemedText } from '@/components/layouts/ThemedText';
import { GUTTER } from '@/constants/layout';
import { toast, usePrompts } from '@/stores/prompts';

import { Overlay } from './Overlay';

/** The confirm dialog and the snackbar. */
export function Prompts(): ReactElement {
  const { t } = useTranslation();
  const { question, toast: message } = usePrompts();
  return (
    <>
      {question && (
        <Overlay label={question.title} onClose={() => question.answer(false)}>
          <ScrollView style={styles.backdrop} contentContainerStyle={styles.centre}>
            <Card style={styles.dialog}>
              <ThemedText role="heading" variant="titleLarge">
                {question.title}
              </ThemedText>
              <ThemedText>{question.body}</ThemedText>
              <ButtonRow>
                <TextButton label={t('action.cancel')} onPress={() => question.answer(false)} />
                <TextButton
                  filled
                  tone="error"
                  label={question.confirmLabel}
                  onPress={() => question.answer(true)}
                />
              </ButtonRow>
            </Card>
          </ScrollView>
        </Overlay>
      )}
      {message !== null && (
        <Snackbar
          key={message}
          visible
          duration={3_000}
          onDismiss={() => toast(null)}
          wrapperStyle={styles.toast}
        >
          {message}
        </Snackbar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: 'rgba(0, 0, 0, 0.6)' },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: GUTTER },
  dialog: { width: '100%', maxWidth: 400, gap: GUTTER },
  // Above the add button and a form's buttons, and never in the way of a tap.
  toast: { bottom: 80, maxWidth: 400, alignSelf: 'center', pointerEvents: 'none' },
});
