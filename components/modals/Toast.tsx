import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { ignoreRepeat } from '@/components/layouts/RepeatGuard';
import { TOUCH_TARGET } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAccessibility';
import { toast, usePrompts } from '@/stores/prompts';

export function Toast(): ReactElement | null {
  const shown = usePrompts((prompts) => prompts.toast);
  useAnnouncement(shown?.text);
  if (!shown) return null;
  const { serial, text, action } = shown;
  return (
    <Snackbar
      key={serial}
      visible
      duration={action ? 8_000 : 3_000}
      action={
        action && {
          label: action.label,
          contentStyle: styles.action,
          onPress() {
            ignoreRepeat();
            action.onPress();
          },
        }
      }
      onDismiss={() => toast(null)}
      wrapperStyle={[styles.toast, !action && styles.untouchable]}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Above the add button and a form's buttons.
  toast: { bottom: 80, maxWidth: 400, alignSelf: 'center' },
  untouchable: { pointerEvents: 'none' },
  action: { minHeight: TOUCH_TARGET },
});
