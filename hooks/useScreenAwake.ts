import { useEffect, useReducer, useState } from 'react';

import { onPowerChange } from '@/services/power/events';
import { type Power, readPower } from '@/services/power/pluggedIn';
import { holdScreen } from '@/services/power/screenLock';
import { useInFront } from '@/stores/clock';
import { savePreferences } from '@/stores/preferences';
import { useReady } from '@/stores/saved';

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

export interface ScreenAwake {
  /** Null while it finds out. */
  status: AwakeStatus | null;
  keepOn: boolean;
  toggleKeepOn(): void;
  /** Asks for a lock that was dropped or refused. */
  askAgain(): void;
}

const ASK_AGAIN_MS = 60_000;

function statusOf(power: Power | null, wanted: boolean, held: boolean | null): AwakeStatus | null {
  if (!wanted) return power === 'pluggedIn' ? null : power;
  if (held === null) return null;
  if (!held) return 'refused';
  return power === 'pluggedIn' ? 'charging' : 'keptOn';
}

/** Keeps the screen on while the caller is in front, and plugged in or told to. */
export function useScreenAwake(): ScreenAwake {
  const inFront = useInFront();
  const power = usePower(inFront);
  // Remembered only where the power is not reported. Elsewhere it would drain a battery unasked.
  const remembered = useReady(({ data }) => data.profile.deskKeepOn) && power === 'unknown';
  const [chosen, setChosen] = useState<boolean | null>(null);
  const keepOn = chosen ?? remembered;
  const wanted = inFront && (keepOn || power === 'pluggedIn');
  const [held, setHeld] = useState<boolean | null>(null);
  const [attempt, askAgain] = useReducer((count: number) => count + 1, 0);
  if (!wanted && held !== null) setHeld(null);

  useEffect(() => (wanted ? holdScreen(setHeld) : undefined), [wanted, attempt]);
  useEffect(() => {
    if (held !== false) return;
    const timer = setInterval(askAgain, ASK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [held]);

  return {
    status: statusOf(power, wanted, held),
    keepOn,
    toggleKeepOn() {
      setChosen(!keepOn);
      if (power === 'unknown') void savePreferences({ deskKeepOn: !keepOn });
    },
    askAgain() {
      if (held === false) askAgain();
    },
  };
}
