import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import pLimit from 'p-limit';

import { onLockLost } from './events';

// Development builds hold the default tag.
const TAG = 'desk-clock';

// In order, so that a release never overtakes the request before it.
const inTurn = pLimit(1);

const letGo = (): Promise<void> => deactivateKeepAwake(TAG).catch(() => {});

/** Keeps the screen on until the returned function is called, and reports whether it does. */
export function holdScreen(onHeld: (held: boolean) => void): () => void {
  let wanted = true;
  const report = (held: boolean): void => {
    if (wanted) onHeld(held);
  };
  void inTurn(async () => {
    // Android ignores a tag that it still lists, though a recreated activity has lost the flag.
    await letGo();
    await activateKeepAwakeAsync(TAG);
    onLockLost(TAG, () => report(false));
    report(true);
  }).catch(() => report(false));

  return () => {
    wanted = false;
    void inTurn(letGo);
  };
}
