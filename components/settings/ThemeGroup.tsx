import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceCards } from '@/components/forms/ChoiceCards';
import { Group } from '@/components/forms/Group';
import { THEME_CHOICES } from '@/models/stored';
import { savePreferences } from '@/stores/preferences';
import { useReady } from '@/stores/saved';

const ICONS = {
  auto: 'theme-light-dark',
  passbook: 'book-open-outline',
  deskclock: 'clock-digital',
  flip: 'flip-vertical',
} as const;

export function ThemeGroup(): ReactElement {
  const { t } = useTranslation();
  const chosen = useReady(({ data }) => data.profile.theme);
  const themes = THEME_CHOICES.map((value) => ({
    value,
    icon: ICONS[value],
    title: t(`theme.${value}`),
    caption: t(`theme.${value}Caption`),
  }));
  return (
    <Group legend={t('theme.legend')}>
      <ChoiceCards
        label={t('theme.legend')}
        choices={themes}
        value={chosen}
        onChange={(theme) => savePreferences({ theme })}
      />
    </Group>
  );
}
