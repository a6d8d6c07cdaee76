import { type ReactElement, type ReactNode, useState } from 'react';
import { get, useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { LinkRow } from '@/components/lists/LinkRow';
import { GUTTER } from '@/constants/layout';

interface Props {
  title: string;
  /** The fields inside. One that is filled in or at fault is not kept out of sight. */
  names: string[];
  children: ReactNode;
}

/** Rare inputs, behind one row. */
export function MoreFields({ title, names, children }: Props): ReactElement {
  const { getValues } = useFormContext();
  const { errors } = useFormState({ name: names });
  const [open, setOpen] = useState(() =>
    getValues(names)
      .flat()
      .some((text) => text !== '' && text !== '0'),
  );
  if (!open && names.some((name) => get(errors, name))) setOpen(true);
  return (
    <>
      <Flush>
        <LinkRow title={title} expanded={open} onPress={() => setOpen(!open)} />
      </Flush>
      {open && children}
    </>
  );
}

/** For a row that brings its own padding, among fields that do not. */
export function Flush({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.flush}>{children}</View>;
}

const styles = StyleSheet.create({ flush: { marginHorizontal: -12, marginVertical: -GUTTER / 2 } });
