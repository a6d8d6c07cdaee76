import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TextLink } from '@/components/layouts/Buttons';
import { ThemedText } from '@/components/layouts/ThemedText';
import { GUTTER, RADIUS } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAccessibility';
import { usePalette } from '@/hooks/usePalette';
import { toast, usePrompts } from '@/stores/prompts';

const SHOWN_FOR_MS = { plain: 3_000, withAction: 8_000 };
const ABOVE_BUTTONS = 88;

export function Toast(): ReactElement {
  const shown = usePrompts((prompts) => prompts.toast);
  const { bottom } = useSafeAreaInsets();
  const backgroundColor = usePalette().text;
  const action = shown?.action;
  useAnnouncement(shown?.text);
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(
      () => toast(null),
      SHOWN_FOR_MS[shown.action ? 'withAction' : 'plain'],
    );
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <View role="status" style={[styles.place, { bottom: bottom + ABOVE_BUTTONS }]}>
      {shown && (
        <View
          style={[
            styles.toast,
            action ? styles.touchable : styles.untouchable,
            { backgroundColor },
          ]}
        >
          <ThemedText tone="card" style={styles.text}>
            {shown.text}
          </ThemedText>
          {action && (
            <TextLink
              tone="soft"
              label={action.label}
              onPress={() => {
                toast(null);
                action.onPress();
              }}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 400,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GUTTER,
    borderRadius: RADIUS.row,
  },
  touchable: { pointerEvents: 'auto' },
  untouchable: { pointerEvents: 'none' },
  text: { flex: 1, paddingVertical: 14 },
});
