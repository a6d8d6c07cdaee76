import { createContext, use } from 'react';

import type { Preview } from '@/payroll/preview';

export const PreviewContext = createContext<Preview | null>(null);

/** What the form around the caller would do to severance; null while it is not valid. */
export const usePreview = (): Preview | null => use(PreviewContext);
