import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/layouts/Notice';
import { Ruled } from '@/components/layouts/Ruled';
import { Caption, ThemedText } from '@/components/layouts/ThemedText';
import { ANALYTICS } from '@/constants/analytics';
import { formatDays } from '@/format/amounts';
import type { ConsentBoxes as Boxes } from '@/models/stored';

import { CheckRow } from './ToggleRows';

interface Props {
  value: Boxes;
  onChange(value: Boxes): void;
}

/** Both boxes, with the notice that Korea's privacy act asks for (articles 15 and 28-8). */
export function ConsentBoxes({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const terms = [
    [t('consent.items'), t('consent.itemsText')],
    [t('consent.purpose'), t('consent.purposeText')],
    [t('consent.transfer'), t('consent.transferText')],
    [
      t('consent.recipient'),
      ANALYTICS ? `${ANALYTICS.recipient} (${ANALYTICS.contact})` : t('consent.notSet'),
    ],
    [
      t('consent.retention'),
      ANALYTICS ? formatDays(Number(ANALYTICS.retention)) : t('consent.notSet'),
    ],
    [t('consent.refusal'), t('consent.refusalText')],
  ];
  return (
    <>
      <ThemedText>{t('consent.both')}</ThemedText>
      <View style={styles.boxes}>
        {(['collection', 'overseasTransfer'] as const).map((box) => (
          <CheckRow
            key={box}
            title={t(`consent.${box}`)}
            value={value[box]}
            onChange={(ticked) => onChange({ ...value, [box]: ticked })}
          />
        ))}
      </View>
      {!ANALYTICS && <Notice kind="info" text={t('consent.unset')} />}
      <Ruled>
        {terms.map(([term, text]) => (
          <View key={term}>
            <ThemedText variant="labelMedium">{term}</ThemedText>
            <Caption>{text}</Caption>
          </View>
        ))}
      </Ruled>
    </>
  );
}

const styles = StyleSheet.create({ boxes: { marginHorizontal: -12 } });
