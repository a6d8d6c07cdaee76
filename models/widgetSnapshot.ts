/** One day. Native code finds the segment that holds an instant and evaluates its two lines. */
export interface WidgetSegment {
  start: number;
  end: number;
  payFrom: number;
  payTo: number;
  severanceFrom: number;
  severanceTo: number;
  severanceLabel: string;
  /** Shown in place of the amount when set: a countdown, a state or the mask. */
  payText: string | null;
  severanceText: string | null;
}

export interface WidgetColors {
  background: string;
  label: string;
  pay: string;
  severance: string;
}

export interface WidgetSnapshot {
  version: 1;
  computedAt: string;
  monthPay: number;
  monthlyTotal: number;
  severance: number;
  dailyAccrual: number;
  state: 'prehire' | 'ineligible' | 'locked' | 'accruing';
  daysLeft: number;
  theme: string;
  labels: { pay: string; wonBefore: string; wonAfter: string; openApp: string; asOf: string };
  light: WidgetColors;
  dark: WidgetColors;
  segments: WidgetSegment[];
}
