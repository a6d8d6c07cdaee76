import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextButton, TextLink } from '@/components/layouts/Buttons';
import { Card } from '@/components/layouts/Card';
import { Notice } from '@/components/layouts/Notice';
import { Ruled } from '@/components/layouts/Ruled';
import { Caption, ThemedText } from '@/components/layouts/ThemedText';
import { severanceHeadline } from '@/format/severance';
import { useGoTo } from '@/hooks/useGoTo';
import { useSeveranceNews } from '@/hooks/useSeveranceNews';
import { dcBalanceOf, dcStart } from '@/payroll/contributions';
import { severanceWorking } from '@/payroll/working';

import type { CardProps } from './cardProps';
import { Details } from './Details';
import { SeveranceStanding } from './SeveranceStanding';
import { TaxLine } from './TaxLine';

export function SeveranceCard(props: CardProps): ReactElement {
  const { figures, plan } = props;
  const { severance } = figures;
  const { t } = useTranslation();
  const goTo = useGoTo();
  const news = useSeveranceNews(figures);
  const { label } = severanceHeadline(severance, plan.advanced);
  const isDc = dcStart(plan) !== null;
  const lacksBalance = isDc && severance.state !== 'prehire' && !dcBalanceOf(plan);

  return (
    <Card style={styles.card}>
      <ThemedText variant="labelLarge" tone="quiet">
        {label}
      </ThemedText>
      <SeveranceStanding {...props} />
      {plan.advanced.showTaxEstimate && severance.accrual && (
        <Ruled>
          <TaxLine accrual={severance.accrual} />
        </Ruled>
      )}
      {news.length > 0 && <Notice compact kind="info" text={news.join(' ')} />}
      {lacksBalance && (
        <Notice
          compact
          kind="info"
          text={t(
            plan.advanced.dcBalance === null ? 'severance.noBalance' : 'severance.balanceIgnored',
          )}
          actions={[
            {
              label: t('severance.enterBalance'),
              onPress: () => goTo('Advanced', { focus: 'dcBalance' }),
            },
          ]}
        />
      )}
      <Details
        of={t('severance.plainTitle')}
        beside={<TextLink label={t('screen.Leaving')} onPress={() => goTo('Leaving')} />}
        stepsAt={(now) => severanceWorking(plan, figures, now)}
      >
        {isDc && <Caption>{t('severance.noReturns')}</Caption>}
        <Caption>{t('severance.onlyIfEntered')}</Caption>
        <TextButton label={t('screen.Advanced')} onPress={() => goTo('Advanced')} />
      </Details>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });
