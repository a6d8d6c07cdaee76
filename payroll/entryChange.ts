import { changedFields } from '@/models/changes';
import { isSalaryEntry, type Pay, payTypeOf, type SalaryEntry } from '@/models/stored';
import { dateOf, type Day, dayAt, dayOf } from '@/units/days';

import { entryOn, withEntry } from './history';
import { type Plan, planFrom } from './plan';
import { type Preview, previewChange } from './preview';
import { monthlyAmount } from './wage';

export function payOf({ id, createdAt, effectiveDate, ...pay }: SalaryEntry): Pay {
  return pay;
}

export function addsNothing(entries: SalaryEntry[], added: SalaryEntry): boolean {
  const inForce = entryOn(entries, added.effectiveDate);
  return Object.keys(changedFields(payOf(inForce), payOf(added))).length === 0;
}

/** A form's result in the history. Of an entry that it `opened`, only the changed fields count. */
export function withEntryChange(
  entries: SalaryEntry[],
  edited: SalaryEntry,
  opened: SalaryEntry | null,
): SalaryEntry[] {
  if (!opened) return addsNothing(entries, edited) ? entries : withEntry(entries, edited);
  const changes = changedFields(opened, edited);
  if (Object.keys(changes).length === 0) return entries;
  const current = entries.find(({ id }) => id === opened.id) ?? edited;
  const merged = { ...current, ...changes };
  // Another window's change may not fit with this one, and then the form stands as shown.
  const fits = payTypeOf(current) === payTypeOf(edited) && isSalaryEntry(merged);
  return withEntry(entries, fits ? merged : edited);
}

/** Null while the form changes nothing. */
export function previewEntry(
  plan: Plan,
  edited: SalaryEntry,
  opened: SalaryEntry | null,
  now: number,
): Preview | null {
  const entries = withEntryChange(plan.entries, edited, opened);
  if (entries === plan.entries) return null;
  // A moved entry differs from the old one up to the later of their two dates.
  const effective = Math.max(dayOf(edited.effectiveDate), dayOf((opened ?? edited).effectiveDate));
  return previewChange(plan, planFrom({ ...plan, entries }), effective, now);
}

export function isPayCut(
  entries: SalaryEntry[],
  edited: SalaryEntry,
  opened: SalaryEntry | null,
): boolean {
  return monthlyAmount(edited) < monthlyAmount(opened ?? entryOn(entries, edited.effectiveDate));
}

/** Pay that has not begun, or the only entry on the day it was typed, is most likely a slip. */
export function isLikelyCorrection(entries: SalaryEntry[], today: Day): boolean {
  const { effectiveDate, createdAt } = entryOn(entries, dateOf(today));
  const justMade = entries.length === 1 && dayAt(Date.parse(createdAt)) === today;
  return justMade || dayOf(effectiveDate) >= today;
}
