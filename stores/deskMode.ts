import {
  addOrientationChangeListener,
  getOrientationAsync,
  type Orientation,
} from 'expo-screen-orientation';
import { Dimensions } from 'react-native';
import { create } from 'zustand';

import { PHONE_SHORT_SIDE } from '@/constants/layout';
import type { ScreenName } from '@/models/routes';

// Longer than the swapped sizes that an iPad reports on unlocking.
const SETTLE_MS = 350;
// iOS changes the size as a rotation starts, and tells the orientation when its animation ends.
const SAME_TURN_MS = 2_000;

interface Shape {
  phone: boolean;
  landscape: boolean;
  width: number;
}

function windowShape(): Shape {
  const { width, height } = Dimensions.get('window');
  return { width, phone: Math.min(width, height) < PHONE_SHORT_SIDE, landscape: width > height };
}

const isPhoneOnItsSide = ({ phone, landscape }: Shape): boolean => phone && landscape;

/** The screen that the way the device is held calls for, until that screen has been shown. */
export const useCalledFor = create<'Desk' | 'Home' | null>(() => null);

let screenInFront: ScreenName | undefined;

export function noteScreenInFront(name: ScreenName): void {
  screenInFront = name;
  if (useCalledFor.getState() === name) useCalledFor.setState(null, true);
}

function calledForAfterTurn(shape: Shape): 'Desk' | 'Home' | null {
  if (screenInFront === 'Desk') return shape.landscape ? null : 'Home';
  // A phone's Home is the desk clock whenever it next shows; a tablet must be turned on Home.
  return shape.landscape && (shape.phone || screenInFront === 'Home') ? 'Desk' : null;
}

/** Follows rotation from launch, until the returned function is called. */
export function watchRotation(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let orientation: Orientation | undefined;
  let shape = windowShape();
  let [flippedAt, turnedAt] = [NaN, NaN];

  function settle(): void {
    const before = shape;
    // On any other screen, a change of height alone is a browser's keyboard.
    if (windowShape().width === before.width && !['Home', 'Desk'].includes(screenInFront ?? 'Home'))
      return;
    shape = windowShape();
    if (shape.landscape !== before.landscape) flippedAt = Date.now();
    // A large window also changes shape when it is resized, which is no rotation.
    const turned = shape.phone
      ? isPhoneOnItsSide(shape) !== isPhoneOnItsSide(before)
      : Math.abs(flippedAt - turnedAt) < SAME_TURN_MS;
    if (turned) [flippedAt, turnedAt] = [NaN, NaN];
    if (turned || !shape.phone)
      useCalledFor.setState(turned ? calledForAfterTurn(shape) : null, true);
  }

  function waitForRest(): void {
    clearTimeout(timer);
    timer = setTimeout(settle, SETTLE_MS);
  }

  screenInFront = undefined;
  useCalledFor.setState(calledForAfterTurn(shape), true);
  void getOrientationAsync().then((found) => (orientation ??= found));
  const subscriptions = [
    Dimensions.addEventListener('change', waitForRest),
    // Android sends this on every resize, so the orientation itself is compared.
    addOrientationChangeListener(({ orientationInfo }) => {
      if (orientationInfo.orientation !== orientation) turnedAt = Date.now();
      orientation = orientationInfo.orientation;
      waitForRest();
    }),
  ];
  return () => {
    clearTimeout(timer);
    subscriptions.forEach((subscription) => subscription.remove());
  };
}
