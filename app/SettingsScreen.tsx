import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceCards } from '@/components/forms/ChoiceCards';
import { Group } from '@/components/forms/Group';
import { SwitchRow } from '@/components/forms/ToggleRows';
import { ButtonRow, TextButton } from '@/components/layouts/Buttons';
import { Notice } from '@/components/layouts/Notice';
import { Page } from '@/components/layouts/Pages';
import { LinkRow } from '@/components/lists/LinkRow';
import { formatDay } from '@/format/dates';
import { formatPay } from '@/format/pay';
import { useAmounts } from '@/hooks/useAmounts';
import { useGoTo } from '@/hooks/useGoTo';
import { useSettings } from '@/hooks/useSettings';
import { THEME_CHOICES } from '@/models/stored';
import { dayOf } from '@/units/days';

const THEME_ICONS = {
  auto: 'theme-light-dark',
  passbook: 'book-open-outline',
  deskclock: 'clock-digital',
  flip: 'flip-vertical',
} as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const { hidden, won, toggleHidden } = useAmounts();
  const { profile, pay, notifyProblem, deleteFailed, setTheme, setNotify, deleteAll } =
    useSettings();
  const employment = t('settings.employment', {
    date: formatDay(dayOf(profile.startDate)),
    day: profile.periodStartDay,
  });
  const themes = THEME_CHOICES.map((value) => ({
    value,
    icon: THEME_ICONS[value],
    title: t(`theme.${value}`),
    caption: t(`theme.${value}Caption`),
  }));
  return (
    <Page title={t('screen.Settings')}>
      <Group flush legend={t('settings.work')}>
        <LinkRow
          icon="cash"
          title={t('settings.pay')}
          caption={formatPay(pay, won)}
          onPress={() => goTo('Entry', { from: 'Settings' })}
        />
        <LinkRow
          icon="calendar-outline"
          title={t('screen.Employment')}
          caption={employment}
          onPress={() => goTo('Employment')}
        />
        <LinkRow
          icon="tune-variant"
          title={t('screen.Advanced')}
          caption={t('settings.advancedCaption')}
          onPress={() => goTo('Advanced')}
        />
      </Group>
      <Group legend={t('theme.legend')}>
        <ChoiceCards
          label={t('theme.legend')}
          choices={themes}
          value={profile.theme}
          onChange={setTheme}
        />
      </Group>
      <Group flush legend={t('settings.display')}>
        <SwitchRow
          icon="eye-off-outline"
          title={t('action.hideAmounts')}
          caption={t('settings.hideCaption')}
          value={hidden}
          onChange={toggleHidden}
        />
        <SwitchRow
          icon="bell-outline"
          title={t('settings.notify')}
          caption={t('settings.notifyCaption')}
          value={profile.notifyMilestones}
          onChange={setNotify}
        />
        {notifyProblem && <Notice role="alert" text={t(`settings.${notifyProblem}`)} />}
        <LinkRow
          icon="chart-box-outline"
          title={t('settings.usage')}
          caption={t('settings.usageCaption')}
          onPress={() => goTo('About')}
        />
      </Group>
      {deleteFailed && <Notice role="alert" text={t('settings.deleteFailed')} />}
      <ButtonRow>
        <TextButton tone="error" label={t('settings.deleteAll')} onPress={deleteAll} />
      </ButtonRow>
    </Page>
  );
}
