import { PREFIX } from '.';

/** Without this, a save from a stale tab would undo what another tab saved. */
export function watchOtherWindows(onChange: () => void): () => void {
  // No key means that the site's storage was cleared.
  const listener = ({ key }: StorageEvent): void => {
    if (key?.startsWith(PREFIX) ?? true) onChange();
  };
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
