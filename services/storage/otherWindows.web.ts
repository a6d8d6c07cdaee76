/** Without this, a save from a stale tab would undo what another tab saved. */
export function watchOtherWindows(onChange: () => void): () => void {
  window.addEventListener('storage', onChange);
  return () => window.removeEventListener('storage', onChange);
}
