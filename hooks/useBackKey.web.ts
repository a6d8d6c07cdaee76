import { useEffect } from 'react';

export function useBackKey(onBack: (() => void) | null): void {
  useEffect(() => {
    const onKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape') onBack?.();
    };
    // An open dialog stops this event at the document, so one press closes one thing.
    window.addEventListener('keyup', onKey);
    return () => window.removeEventListener('keyup', onKey);
  }, [onBack]);
}
