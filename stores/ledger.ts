import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';

import { t } from '@/locales/i18n';
import type { SavedData } from '@/models/stored';
import { checkLogAt, growthSince } from '@/payroll/lastCheck';
import { afterEdit, afterWaiting, crossings } from '@/payroll/milestones';
import { buildPlan } from '@/payroll/plan';
import { analytics } from '@/services/analytics';
import * as storage from '@/services/storage';
import { dayAt, midnight } from '@/units/days';

import { currentInstant } from './clock';
import { toast } from './prompts';
import { type Ready, type Saved, useSaved } from './saved';
import { clearWidgetsAndAlerts, refreshWidgetsAndAlerts } from './widgetsAndAlerts';

const inTurn = pLimit(1);

/** Milestones are recorded up to `since`, and none can fall before `until`. */
let watched = { since: 0, until: 0 };

function ready(): Ready | null {
  const saved = useSaved.getState();
  return saved.status === 'ready' ? saved : null;
}

function publish(saved: Saved): void {
  analytics.setConsent(saved.status === 'ready' ? saved.data.consent : null);
  useSaved.setState(saved, true);
}

function opened(data: SavedData, advancedReset: boolean = false): Ready {
  const plan = buildPlan(data);
  return { status: 'ready', data, plan, growth: [], advancedReset, saveFailed: false };
}

function withData(state: Ready, patch: Partial<SavedData>): Ready {
  return { ...state, data: { ...state.data, ...patch } };
}

function watchFrom({ plan, data }: Ready, now: number): void {
  const tomorrow = midnight(dayAt(now) + 1);
  watched = {
    since: now,
    until: crossings(plan, data.milestones, now, tomorrow)[0]?.at ?? tomorrow,
  };
}

function caughtUp(state: Ready, now: number): Ready {
  const span = { since: watched.since, now };
  return withData(state, {
    milestones: afterWaiting(state.plan, state.data.milestones, span, randomUUID),
  });
}

function commit(state: Ready, now: number): Promise<boolean> {
  watchFrom(state, now);
  publish(state);
  return save();
}

function commitAndLog(state: Ready, now: number): Promise<boolean> {
  return commit(withData(state, { checkLog: checkLogAt(state.plan, now) }), now);
}

/** What an edit crosses is recorded silently, and never reads as earnings. */
async function commitEdit(state: Ready, payChanged: boolean, now: number): Promise<boolean> {
  const milestones = payChanged
    ? afterEdit(state.plan, state.data.milestones, now, randomUUID)
    : state.data.milestones;
  const saved = await commitAndLog(withData(state, { milestones }), now);
  // The inline error stands at the top of the page, which may be scrolled away.
  if (!saved) toast(t('storage.notSaved'));
  void refreshWidgetsAndAlerts();
  return saved;
}

/** Writes whatever storage lacks. After a failure the data stays in memory, to be tried again. */
export function save(): Promise<boolean> {
  return inTurn(async () => {
    const data = ready()?.data;
    if (!data) return false;
    const saveFailed = await storage.save(data).then(
      () => false,
      () => true,
    );
    const state = ready();
    if (state?.saveFailed && !saveFailed) toast(t('storage.saved'));
    if (state && state.saveFailed !== saveFailed) publish({ ...state, saveFailed });
    return !saveFailed;
  });
}

export function load(): Promise<void> {
  return inTurn(async () => {
    if (ready()?.saveFailed) return;
    const loaded = await storage.load();
    if (loaded.status !== 'ready') return publish(loaded);
    const { checkLog, profile } = loaded.data;
    watched = { since: Date.parse(checkLog?.lastOpenedAt ?? profile.createdAt), until: 0 };
    publish(opened(loaded.data, loaded.advancedReset));
  });
}

export function startWith(data: SavedData): Promise<boolean> {
  return commitEdit(opened(data), true, currentInstant());
}

/** The one way to change the data. Resolves to whether the change reached storage. */
export async function edit(change: (data: SavedData) => SavedData): Promise<boolean> {
  const state = ready();
  if (!state) return false;
  const now = currentInstant();
  const before = caughtUp(state, now).data;
  const data = change(before);
  const advancedChanged = data.advancedSettings !== before.advancedSettings;
  const payChanged =
    advancedChanged ||
    data.salaryEntries !== before.salaryEntries ||
    data.profile.periodStartDay !== before.profile.periodStartDay;
  const next = payChanged
    ? { ...opened(data, state.advancedReset && !advancedChanged), saveFailed: state.saveFailed }
    : { ...state, data };
  return commitEdit(next, payChanged, now);
}

/** Logs a check. On opening, it first notes what grew since the one before. */
export async function logCheck(moment: 'opening' | 'leaving'): Promise<void> {
  const state = ready();
  if (!state) return;
  const now = currentInstant();
  const growth =
    moment === 'opening' ? growthSince(state.plan, state.data.checkLog, now) : state.growth;
  await commitAndLog({ ...caughtUp(state, now), growth }, now);
}

/** Runs on every tick, so it does nothing until a milestone or a midnight is due. */
export function followClock(now: number): void {
  if (now >= watched.since && now < watched.until) return;
  const state = ready();
  if (!state) return;
  // What grew was news at opening. On another day, or with the clock set back, it would mislead.
  const stillNews = now >= watched.since && dayAt(now) === dayAt(watched.since);
  void commit({ ...caughtUp(state, now), growth: stillNews ? state.growth : [] }, now);
}

export function eraseAll(): Promise<boolean> {
  return inTurn(async () => {
    try {
      await clearWidgetsAndAlerts();
      await storage.erase();
    } catch {
      return false;
    }
    publish({ status: 'empty' });
    return true;
  });
}
