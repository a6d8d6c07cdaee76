import type { ThemeChoice } from '@/models/stored';

type ChosenTheme = Exclude<ThemeChoice, 'auto'>;
export type ThemeName = ChosenTheme | 'night';

export interface Palette {
  name: ThemeName;
  dark: boolean;
  /** The page, from its top to its bottom. */
  ground: readonly [string, string];
  card: string;
  rule: string;
  outline: string;
  text: string;
  quiet: string;
  primary: string;
  onPrimary: string;
  soft: string;
  onSoft: string;
  /** The header, the drawer and the welcome banner. */
  bar: string;
  onBar: string;
  hero: string;
  onHero: string;
  heroRule: string;
  payDigits: string;
  severanceDigits: string;
  progress: string;
  warning: string;
  onWarning: string;
  error: string;
}

export const PALETTES: Readonly<Record<ChosenTheme, Palette>> = {
  passbook: {
    name: 'passbook',
    dark: false,
    ground: ['#FAF8F1', '#EAF2F9'],
    card: '#FFFEFB',
    rule: '#CFDFEC',
    outline: '#6A7F91',
    text: '#10243A',
    quiet: '#4C6072',
    primary: '#006AA3',
    onPrimary: '#FFFFFF',
    soft: '#D6E4FF',
    onSoft: '#001955',
    bar: '#0077B6',
    onBar: '#FFFFFF',
    hero: '#0077B6',
    onHero: '#FFFFFF',
    heroRule: '#4DA0CC',
    payDigits: '#006AA3',
    severanceDigits: '#001955',
    progress: '#0088CE',
    warning: '#FFEFCB',
    onWarning: '#5C3B00',
    error: '#B3261E',
  },
  deskclock: {
    name: 'deskclock',
    dark: true,
    ground: ['#000000', '#000000'],
    card: '#0A1013',
    rule: '#1E2D34',
    outline: '#66808B',
    text: '#E2F1F6',
    quiet: '#8FA7B1',
    primary: '#5CD6FF',
    onPrimary: '#00222E',
    soft: '#0D3140',
    onSoft: '#BFEEFF',
    bar: '#05090B',
    onBar: '#E2F1F6',
    hero: '#04161E',
    onHero: '#C5E4EF',
    heroRule: '#17394A',
    payDigits: '#5CD6FF',
    severanceDigits: '#6FF5B9',
    progress: '#5CD6FF',
    warning: '#2B2105',
    onWarning: '#FFDB8A',
    error: '#FFB4AB',
  },
  flip: {
    name: 'flip',
    dark: true,
    ground: ['#33353A', '#1B1C1F'],
    card: '#2B2D32',
    rule: '#484B52',
    outline: '#8E9199',
    text: '#F4F0E6',
    quiet: '#B9B6AE',
    primary: '#FFB547',
    onPrimary: '#2A1A00',
    soft: '#4C3C20',
    onSoft: '#FFE3B3',
    bar: '#161719',
    onBar: '#F4F0E6',
    hero: '#3E4148',
    onHero: '#F4F0E6',
    heroRule: '#5D6068',
    payDigits: '#F4F0E6',
    severanceDigits: '#FFC56E',
    progress: '#FFB547',
    warning: '#4C3C20',
    onWarning: '#FFE3B3',
    error: '#FFB4AB',
  },
};

const BLACK = '#000000';
const EMBER = '#BC2014';
const ASH = '#380A06';

/** The dimmed desk clock, in every theme: the lowest red that still reads on true black. */
export const NIGHT: Palette = {
  ...PALETTES.deskclock,
  name: 'night',
  card: BLACK,
  bar: BLACK,
  rule: ASH,
  outline: ASH,
  text: EMBER,
  quiet: EMBER,
  primary: EMBER,
  onPrimary: BLACK,
  soft: '#140302',
  onSoft: EMBER,
  payDigits: EMBER,
  severanceDigits: EMBER,
  progress: EMBER,
};

export const FLIP_CARD = { top: '#1A1B1E', bottom: '#111214', hinge: '#000000' } as const;

export function paletteFor(choice: ThemeChoice, systemIsDark: boolean): Palette {
  if (choice !== 'auto') return PALETTES[choice];
  return systemIsDark ? PALETTES.deskclock : PALETTES.passbook;
}

export type Tone = Exclude<keyof Palette, 'name' | 'dark' | 'ground'>;
