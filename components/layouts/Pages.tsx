import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/navigation/Header';
import { useBackKey } from '@/hooks/useBackKey';
import type { FormActions } from '@/hooks/useFormActions';
import { useLayout } from '@/hooks/useLayout';

import { ButtonRow, TextButton } from './Buttons';
import { Scroller } from './Scroller';

interface Props {
  title: string;
  children: ReactNode;
}

/** A screen that the drawer opens. */
export function Page(props: Props & { actions?: ReactNode; maxWidth?: number }): ReactElement {
  const { title, actions, maxWidth, children } = props;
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

/** A form. It has no drawer, so its only ways out are Save and a Cancel that asks. */
export function FormPage({ title, save, cancel, children }: Props & FormActions): ReactElement {
  const { t } = useTranslation();
  useBackKey(cancel);
  return (
    <Scroller
      header={<Header title={title} onBack={cancel} />}
      footer={
        <ButtonRow>
          <TextButton label={t('action.cancel')} onPress={cancel} />
          <TextButton filled label={t('action.save')} onPress={save} />
        </ButtonRow>
      }
    >
      {children}
    </Scroller>
  );
}
