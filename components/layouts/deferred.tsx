import { type ComponentType, type ReactElement, useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { create } from 'zustand';

export interface Deferred<Parts> {
  load(): Promise<void>;
  part<Name extends keyof Parts>(name: Name): Parts[Name];
}

/** The connection went before the app was cached. The user's data has no part in it. */
export const NOT_DOWNLOADED = new Error('A screen could not be downloaded');

/** Components whose code comes later. `React.lazy` would hold each back by 300 ms on arrival. */
export function deferred<Parts>(importParts: () => Promise<Parts>): Deferred<Parts> {
  const useParts = create<Parts | null>(() => null);
  const load = async (): Promise<void> => useParts.setState(await importParts(), true);
  return {
    load,
    part<Name extends keyof Parts>(name: Name) {
      function OnceLoaded(props: object): ReactElement | undefined {
        const Part = useParts()?.[name] as ComponentType | undefined;
        const { showBoundary } = useErrorBoundary();
        useEffect(() => void load().catch(() => showBoundary(NOT_DOWNLOADED)), [showBoundary]);
        return Part && <Part {...props} />;
      }
      return OnceLoaded as Parts[Name];
    },
  };
}
