import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/layouts/Card';
import { Copy } from '@/components/layouts/Copy';
import { Scroller } from '@/components/layouts/Scroller';
import { WelcomeBanner } from '@/components/layouts/WelcomeBanner';

export function UpdateScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Scroller banner={<WelcomeBanner />}>
      <Card>
        <Copy role="heading" aria-level={2} variant="titleLarge">
          {t('storage.newerTitle')}
        </Copy>
        <Copy>{t('storage.newerBody')}</Copy>
      </Card>
    </Scroller>
  );
}
