import { useEffect, useState } from 'react';

import { onPowerChange } from '@/services/power/events';
import { type Power, readPower } from '@/services/power/pluggedIn';
import { holdScreen } from '@/services/power/screenLock';
import { useInFront } from '@/stores/clock';

export type AwakeStatus = 'charging' | 'keptOn' | 'unplugged' | 'unknown' | 'refused';

/** Null until read. It is read afresh in front, as Android stops listening in the background. */
function usePower(inFront: boolean): Power | null {
  const [power, setPower] = useState<Power | null>(null);
  useEffect(() => {
    if (!inFront) return;
    let listening = true;
    const refresh = (): void => void readPower().then((found) => listening && setPower(found));
    const stop = onPowerChange(refresh);
    refresh();
    return () => {
      listening = false;
      stop();
      setPower(null);
    };
  }, [inFront]);
  return power;
}

/** Keeps the screen on while the caller is in front and plugged in. Null while it finds out. */
export function useScreenAwake(keepOn: boolean): AwakeStatus | null {
  const inFront = useInFront();
  const power = usePower(inFront);
  const wanted = inFront && (keepOn || power === 'pluggedIn');
  const [held, setHeld] = useState<boolean | null>(null);

  useEffect(() => {
    if (!wanted) return;
    const release = holdScreen(setHeld);
    return () => {
      release();
      setHeld(null);
    };
  }, [wanted]);

  if (!wanted) return power === 'pluggedIn' ? null : power;
  if (held === null) return null;
  if (!held) return 'refused';
  return power === 'pluggedIn' ? 'charging' : 'keptOn';
}
