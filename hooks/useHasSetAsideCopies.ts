import { useEffect, useState } from 'react';

import { setAsideCopies } from '@/services/storage';

export function useHasSetAsideCopies(): boolean {
  const [exist, setExist] = useState(false);
  useEffect(() => {
    setAsideCopies().then(
      (copies) => setExist(Object.keys(copies).length > 0),
      () => {},
    );
  }, []);
  return exist;
}
