import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow, TextButton } from '@/components/layouts/Buttons';
import { ThemedText } from '@/components/layouts/ThemedText';
import { usePrompts } from '@/stores/prompts';

import { Dialog } from './Dialog';

export function QuestionDialog(): ReactElement | null {
  const { t } = useTranslation();
  const question = usePrompts((prompts) => prompts.question);
  if (!question) return null;
  const { title, body, options, answer } = question;
  const cancel = (
    <TextButton
      key="cancel"
      label={t(options.length > 0 ? 'action.cancel' : 'action.close')}
      onPress={() => answer(-1)}
    />
  );
  const buttons = options.map(({ label, destructive }, index) => (
    <TextButton
      key={label}
      filled={index === 0}
      tone={destructive ? 'error' : 'primary'}
      label={label}
      onPress={() => answer(index)}
    />
  ));
  const stacked = options.length > 1;
  return (
    <Dialog title={title} onClose={() => answer(-1)}>
      <ThemedText>{body}</ThemedText>
      <ButtonRow stacked={stacked}>
        {stacked ? [...buttons, cancel] : [cancel, ...buttons]}
      </ButtonRow>
    </Dialog>
  );
}
