import { DESK_FACES, DIM_CHOICES, type Profile, THEME_CHOICES } from '@/models/stored';
import { savePreferences } from '@/stores/preferences';
import { useReady } from '@/stores/saved';

import { useEachMinute } from './useScreenClock';

interface DeskChoices {
  face: Profile['deskFace'];
  dim: Profile['deskDim'];
  theme: Profile['theme'];
  turnFace(step: 1 | -1): void;
  nextDim(): void;
  nextTheme(): void;
}

const DIM_HOURS = { from: 22, until: 7 };

function around<Choice>(choices: readonly Choice[], current: Choice, step: number = 1): Choice {
  return choices.at((choices.indexOf(current) + step) % choices.length)!;
}

export function useDeskChoices(): DeskChoices {
  const { deskFace: face, deskDim: dim, theme } = useReady(({ data }) => data.profile);
  return {
    face,
    dim,
    theme,
    turnFace: (step) => void savePreferences({ deskFace: around(DESK_FACES, face, step) }),
    nextDim: () => void savePreferences({ deskDim: around(DIM_CHOICES, dim) }),
    nextTheme: () => void savePreferences({ theme: around(THEME_CHOICES, theme) }),
  };
}

function isNight(now: number): boolean {
  const hour = new Date(now).getHours();
  return hour >= DIM_HOURS.from || hour < DIM_HOURS.until;
}

export function useIsDimmed(): boolean {
  const dim = useReady(({ data }) => data.profile.deskDim);
  return useEachMinute(({ start }) => dim === 'on' || (dim === 'night' && isNight(start)));
}
