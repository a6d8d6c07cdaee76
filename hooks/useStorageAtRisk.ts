import { useEffect, useState } from 'react';

import { askToKeepData } from '@/services/storage/keepData';
import { useReady } from '@/stores/saved';

/** Asks for the data to be kept. True where that is not promised and the user has not been told. */
export function useStorageAtRisk(): boolean {
  const dismissed = useReady(({ data }) => data.profile.storageRiskDismissed);
  const [promised, setPromised] = useState(true);
  useEffect(() => void askToKeepData().then(setPromised), []);
  return !promised && !dismissed;
}
