import type { ReactElement, ReactNode } from 'react';
import { type Control, type FieldValues, useWatch } from 'react-hook-form';

import { PreviewContext } from '@/hooks/usePreview';
import type { Preview } from '@/payroll/preview';

interface Props<Text extends FieldValues, Value> {
  control: Control<Text, unknown, Value>;
  /** Null while the text is not valid. */
  previewOf(text: Text): Preview | null;
  children: ReactNode;
}

/** Works the preview out once for each change, and draws again only the parts that show it. */
export function Previewing<Text extends FieldValues, Value>({
  control,
  previewOf,
  children,
}: Props<Text, Value>): ReactElement {
  return (
    <PreviewContext value={previewOf(useWatch({ control }) as Text)}>{children}</PreviewContext>
  );
}
