import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/layouts/Backdrop';
import { IconAction, TextLink } from '@/components/layouts/Buttons';
import { ignoreRepeat } from '@/components/layouts/RepeatGuard';
import { TOUCH_TARGET } from '@/constants/layout';
import { formatDay } from '@/format/dates';
import { useDeskChoices } from '@/hooks/useDeskChoices';
import { useDeskMessages } from '@/hooks/useDeskMessages';
import { useFadingControls } from '@/hooks/useFadingControls';
import { useToday } from '@/hooks/useFigures';
import { useKeys } from '@/hooks/useKeys';
import { useScreenAwake } from '@/hooks/useScreenAwake';

import { ClockFace } from './ClockFace';
import { CountersFace } from './CountersFace';
import { DeskControls, secondRowHeight } from './DeskControls';
import { DeskStatus, STATUS_HEIGHT } from './DeskStatus';
import { DeskText } from './DeskText';
import { Drift } from './Drift';
import { FaceGestures } from './FaceGestures';
import { faceSize } from './faceSize';
import { TodayFace } from './TodayFace';

interface Props {
  onExit(): void;
  /** Opens the celebration, if one is waiting. */
  onCelebrate(): void;
}

const MARGIN = { side: 16, end: 8 };
const MESSAGE_HEIGHT = 44;
const FACES = { counters: memo(CountersFace), today: memo(TodayFace), clock: memo(ClockFace) };
const NO_POINTER = Platform.select<unknown>({ web: { cursor: 'none' } }) as ViewStyle;

export function DeskClock({ onExit, onCelebrate }: Props): ReactElement {
  const { t } = useTranslation();
  const { face, turnFace } = useDeskChoices();
  const { shown, reveal } = useFadingControls();
  const awake = useScreenAwake();
  const messages = useDeskMessages(onCelebrate);
  const today = useToday();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useKeys({ Escape: onExit, ArrowLeft: () => turnFace(-1), ArrowRight: () => turnFace(1) });

  const side = Math.max(insets.left, insets.right, MARGIN.side, width * 0.025);
  const top = Math.max(insets.top, MARGIN.end);
  const bottom = Math.max(insets.bottom, MARGIN.end);
  const taken = top + TOUCH_TARGET + messages.length * MESSAGE_HEIGHT + STATUS_HEIGHT + bottom;
  // Only an upright face has the height to spare.
  const secondRow = height > width ? secondRowHeight(width - 2 * side) : 0;
  const size = faceSize(width - 2 * side, height - taken - secondRow);
  const Face = FACES[face];

  function onTouch(): void {
    reveal();
    awake.askAgain();
  }

  function onTap(): void {
    ignoreRepeat();
    onCelebrate();
  }

  return (
    <Backdrop
      role="main"
      testID="desk-clock"
      onPointerMove={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && reveal()}
      style={[styles.clipped, !shown && NO_POINTER]}
    >
      <FaceGestures onTouch={onTouch} onTap={onTap} onSwipe={turnFace}>
        <Drift style={{ flex: 1, marginHorizontal: side, marginTop: top, marginBottom: bottom }}>
          <View style={[styles.band, { marginBottom: secondRow }]}>
            <View style={styles.date}>
              {!shown && (
                <DeskText size={size.words * 1.1}>{formatDay(today, 'weekdayDate')}</DeskText>
              )}
            </View>
            <DeskControls shown={shown} awake={awake} onTouch={onTouch} />
            <IconAction
              icon="close"
              tone="quiet"
              label={t('desk.exit')}
              testID="desk-exit"
              onPress={onExit}
            />
          </View>
          <View style={styles.face}>
            <Face {...size} />
          </View>
          {messages.map(({ text, onPress }) => (
            <View key={text} style={styles.message}>
              {onPress ? (
                <TextLink label={text} onPress={onPress} />
              ) : (
                <DeskText size={Math.min(size.words, 20)}>{text}</DeskText>
              )}
            </View>
          ))}
          <DeskStatus awake={awake.status} face={face} />
        </Drift>
      </FaceGestures>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  band: { zIndex: 1, height: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1, paddingLeft: TOUCH_TARGET },
  face: { flex: 1, justifyContent: 'space-evenly' },
  message: { minHeight: MESSAGE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
