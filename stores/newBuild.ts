import { create } from 'zustand';

import { workOffline } from '@/services/offline';

/** `restart` is set once a newer web build has arrived. */
export const useNewBuild = create<{ restart: (() => void) | null }>(() => ({ restart: null }));

export function watchForNewBuilds(): void {
  workOffline((restart) => useNewBuild.setState({ restart }));
}
