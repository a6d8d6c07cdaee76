import {
  addOrientationChangeListener,
  getOrientationAsync,
  type Orientation,
} from 'expo-screen-orientation';
import { Dimensions } from 'react-native';
import { create } from 'zustand';

import { PHONE_SHORT_SIDE } from '@/constants/layout';

// Longer than the swapped sizes that an iPad reports on unlocking.
const SETTLE_MS = 350;

interface Shape {
  phone: boolean;
  landscape: boolean;
}

interface DeskMode extends Shape {
  onHome: boolean;
  /** Set by a button or a tablet's rotation, and good until the next rotation. */
  choice: 'open' | 'closed' | null;
}

function windowShape(): Shape {
  const { width, height } = Dimensions.get('window');
  return { phone: Math.min(width, height) < PHONE_SHORT_SIDE, landscape: width > height };
}

const useDeskMode = create<DeskMode>(() => ({ ...windowShape(), onHome: true, choice: null }));

export function useDeskClockOpen(): boolean {
  return useDeskMode(
    ({ onHome, choice, phone, landscape }) =>
      onHome && (choice ? choice === 'open' : phone && landscape),
  );
}

export const openDeskClock = (): void => useDeskMode.setState({ choice: 'open' });
export const closeDeskClock = (): void => useDeskMode.setState({ choice: 'closed' });
export const setOnHome = (onHome: boolean): void => useDeskMode.setState({ onHome });

/** Follows rotation from Home at launch, until the returned function is called. */
export function watchRotation(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let deviceTurned = false;
  let orientation: Orientation | undefined;

  function settle(): void {
    const before = useDeskMode.getState();
    const shape = windowShape();
    // A large window also changes shape when it is resized, which is no rotation.
    const rotated = shape.landscape !== before.landscape && (shape.phone || deviceTurned);
    const opens = shape.landscape && !shape.phone && before.onHome;
    deviceTurned = false;
    useDeskMode.setState(rotated ? { ...shape, choice: opens ? 'open' : null } : shape);
  }

  function waitForRest(): void {
    clearTimeout(timer);
    timer = setTimeout(settle, SETTLE_MS);
  }

  useDeskMode.setState({ ...windowShape(), onHome: true, choice: null });
  void getOrientationAsync().then((found) => (orientation ??= found));
  const subscriptions = [
    Dimensions.addEventListener('change', waitForRest),
    // Android sends this on every resize, so the orientation itself is compared.
    addOrientationChangeListener(({ orientationInfo }) => {
      deviceTurned ||= orientationInfo.orientation !== orientation;
      orientation = orientationInfo.orientation;
      waitForRest();
    }),
  ];
  return () => {
    clearTimeout(timer);
    subscriptions.forEach((subscription) => subscription.remove());
  };
}
