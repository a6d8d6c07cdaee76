import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/layouts/Columns';
import { NewBuildNotice } from '@/components/layouts/NewBuildNotice';
import { Notice } from '@/components/layouts/Notice';
import { Page } from '@/components/layouts/Page';
import { Caption } from '@/components/layouts/ThemedText';
import { HideAmountsButton } from '@/components/navigation/HideAmountsButton';
import { MAX_WIDTH } from '@/constants/layout';
import { useFigures, usePlan } from '@/hooks/useFigures';
import { useLayout } from '@/hooks/useLayout';
import { usePressingNotices } from '@/hooks/usePressingNotices';
import { usePhase } from '@/hooks/useWorkday';
import { spanOn } from '@/payroll/plan';
import { cut } from '@/units/rounding';

import { DeskClockButton } from './DeskClockButton';
import { HourlyCard } from './HourlyCard';
import { Offers } from './Offers';
import { PayCard } from './PayCard';
import { SeveranceCard } from './SeveranceCard';
import { SinceLastCheck } from './SinceLastCheck';
import { TodayCard } from './TodayCard';

export function Dashboard(): ReactElement {
  const { t } = useTranslation();
  const plan = usePlan();
  const figures = useFigures();
  const phase = usePhase();
  const { wide, twoColumns, columnWidth } = useLayout();
  const card = { plan, figures, width: columnWidth };
  const { entry, monthly } = spanOn(plan, figures.day);
  // One at a time, and today's card gives way to it, so that both counters stay in view.
  const [notice] = usePressingNotices();
  const hasHours = phase.state !== 'spread';
  const totalIsConverted = entry.hourlyWage !== null && cut(monthly) === cut(figures.period.total);

  const pay = (
    <PayCard {...card} today={hasHours ? null : phase} totalIsConverted={totalIsConverted} />
  );
  const severance = <SeveranceCard {...card} />;
  const today = hasHours && <TodayCard phase={phase} />;
  const hourly = entry.hourlyWage !== null && (
    <HourlyCard pay={entry} day={figures.day} withTotal={!totalIsConverted} />
  );
  const actions = (
    <>
      <HideAmountsButton />
      <DeskClockButton />
    </>
  );
  return (
    <Page title={t(wide ? 'screen.Home' : 'appName')} actions={actions} maxWidth={MAX_WIDTH.page}>
      <NewBuildNotice />
      {notice && <Notice compact {...notice} />}
      <SinceLastCheck {...card} />
      {twoColumns ? (
        <>
          <Columns>
            <>
              {pay}
              {hourly}
            </>
            <>
              {severance}
              {hourly && today}
            </>
          </Columns>
          {!hourly && today}
        </>
      ) : (
        <Columns>
          {pay}
          {!notice && today}
          {severance}
          {notice && today}
          {hourly}
        </Columns>
      )}
      <Offers />
      <Caption>{t('severance.disclaimer')}</Caption>
    </Page>
  );
}
