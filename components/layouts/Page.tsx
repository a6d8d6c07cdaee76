import type { ReactElement, ReactNode } from 'react';

import { Header } from '@/components/navigation/Header';
import { useLayout } from '@/hooks/useLayout';

import { Scroller } from './Scroller';

interface Props {
  title: string;
  actions?: ReactNode;
  maxWidth?: number;
  children: ReactNode;
}

/** A screen that the drawer opens. */
export function Page({ title, actions, maxWidth, children }: Props): ReactElement {
  return (
    <Scroller
      besideDrawer={useLayout().wide}
      maxWidth={maxWidth}
      header={<Header title={title}>{actions}</Header>}
    >
      {children}
    </Scroller>
  );
}
