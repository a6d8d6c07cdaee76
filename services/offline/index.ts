/** Makes the web build work without its server. A phone app has all its files already. */
export function workOffline(_onNewBuild: (restart: () => void) => void): void {}
