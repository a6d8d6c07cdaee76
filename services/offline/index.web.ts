import { Workbox } from 'workbox-window';

export function workOffline(onNewBuild: (restart: () => void) => void): void {
  // Browsers offer service workers only on HTTPS and on this machine.
  if (!navigator.serviceWorker) return;
  const worker = new Workbox('/sw.js');

  // Only the window that asks reloads. Others may hold a form or a desk clock.
  async function restart(): Promise<void> {
    const registration = await navigator.serviceWorker.getRegistration();
    if (!registration?.waiting) return location.reload();
    worker.addEventListener('controlling', () => location.reload());
    worker.messageSkipWaiting();
  }

  worker.addEventListener('waiting', () => onNewBuild(restart));
  // Either fails while the server is away, and is tried again on the next visit.
  worker.register().catch(() => {});
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) worker.update().catch(() => {});
  });
}
