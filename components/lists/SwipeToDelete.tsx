import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/layouts/Glyph';
import { RADIUS } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';

import { PullStrip } from './PullStrip';

interface Props {
  /** Resolves once the user has answered, whichever way. */
  onDelete(): Promise<void>;
  children: ReactNode;
}

const PULL = 88;

/** A row that asks to be deleted when pulled all the way to the left. */
export function SwipeToDelete({ onDelete, children }: Props): ReactElement {
  const { error, card } = usePalette();
  const asking = useRef(false);
  const [moved, setMoved] = useState(false);

  async function onPull(distance: number, pushBack: () => void): Promise<void> {
    setMoved(distance > 0);
    const pulled = distance >= PULL - 2;
    if (pulled === asking.current) return;
    asking.current = pulled;
    if (!pulled) return;
    await onDelete();
    pushBack();
  }

  return (
    <PullStrip onPull={onPull}>
      {children}
      <View style={[styles.bin, { backgroundColor: error }]}>
        {moved && <Glyph name="trash-can" color={card} />}
      </View>
    </PullStrip>
  );
}

const styles = StyleSheet.create({
  bin: {
    flexGrow: 1,
    width: PULL - 8,
    marginLeft: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.row,
  },
});
