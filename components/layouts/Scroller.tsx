import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_WIDTH } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';

import { Backdrop } from './Backdrop';
import { StorageNotice } from './StorageNotice';

interface Props {
  /** Stays at the top. */
  header?: ReactNode;
  /** Scrolls with the content, from edge to edge. */
  banner?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  maxWidth?: number;
  besideDrawer?: boolean;
  /** Content shorter than the screen sits in its middle. */
  centred?: boolean;
  children: ReactNode;
}

/** A screen's centred, scrolling column, clear of notches and the keyboard. */
export function Scroller(props: Props): ReactElement {
  const {
    header,
    banner,
    footer,
    maxWidth = MAX_WIDTH.form,
    besideDrawer,
    centred,
    children,
  } = props;
  const insets = useSafeAreaInsets();
  const { card, rule } = usePalette();
  const edges = {
    paddingLeft: besideDrawer ? 0 : insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };
  return (
    <Backdrop>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        <ScrollView
          role="main"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={centred && styles.centred}
        >
          {banner}
          <View style={edges}>
            <View style={[styles.column, { maxWidth }]}>
              <StorageNotice />
              {children}
            </View>
          </View>
        </ScrollView>
        {footer && (
          <View style={[styles.footer, edges, { backgroundColor: card, borderColor: rule }]}>
            <View style={[styles.column, styles.footerColumn, { maxWidth }]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', padding: GUTTER, gap: GUTTER },
  centred: { flexGrow: 1, justifyContent: 'center' },
  footer: { borderTopWidth: 1 },
  footerColumn: { paddingVertical: 10, gap: 8 },
});
