import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Caption } from '@/components/layouts/ThemedText';
import { useAnnouncement } from '@/hooks/useAccessibility';

interface Props {
  error: string | undefined;
  echo?: string;
  help?: string;
}

/** What stands under a field: its error or its echo, then its help. */
export function FieldNotes({ error, echo, help }: Props): ReactElement {
  useAnnouncement(error);
  return (
    <>
      {error !== undefined && (
        <Caption role="alert" tone="error" style={styles.note}>
          {error}
        </Caption>
      )}
      {error === undefined && echo !== undefined && (
        <Caption tone="primary" style={styles.note}>
          {echo}
        </Caption>
      )}
      {help !== undefined && <Caption style={styles.note}>{help}</Caption>}
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 4, paddingTop: 4 } });
