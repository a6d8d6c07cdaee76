import type { DayFigures } from '@/payroll/figures';
import type { Plan } from '@/payroll/plan';

export interface CardProps {
  figures: DayFigures;
  plan: Plan;
  width: number;
}
