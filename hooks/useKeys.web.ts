import { useEffect, useEffectEvent } from 'react';

import type { Keys } from './useKeys';

export function useKeys(keys: Keys): void {
  const act = useEffectEvent((key: string) => keys[key as keyof Keys]?.());
  useEffect(() => {
    const onKey = ({ key }: KeyboardEvent): void => act(key);
    // An open dialog stops this event at the document, so one press closes one thing.
    window.addEventListener('keyup', onKey);
    return () => window.removeEventListener('keyup', onKey);
  }, []);
}
