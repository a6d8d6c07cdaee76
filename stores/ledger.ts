import pLimit from 'p-limit';

import { t } from '@/locales/i18n';
import type { SavedData } from '@/models/stored';
import { checkLogAt, growthSince } from '@/payroll/lastCheck';
import { buildPlan } from '@/payroll/plan';
import { analytics } from '@/services/analytics';
import { sharing } from '@/services/sharing';
import * as storage from '@/services/storage';

import { afterChange } from './afterChange';
import { currentInstant } from './clock';
import { caughtUp, isDue, isLaterThatDay, watchFrom, watchFromLastCheck } from './milestoneWatch';
import { toast } from './prompts';
import { type Ledger, ready, type Saved, useSaved } from './saved';
import { clearWidgetsAndAlerts, refreshWidgetsAndAlerts } from './widgetsAndAlerts';

type Change = (data: SavedData) => SavedData;

const inTurn = pLimit(1);

/** In memory but not yet in storage, to be made again on whatever another window saves. */
let unsaved: Change[] = [];
/** The job that storage last held. */
let storedJob: string | undefined;

function publish(saved: Saved): void {
  analytics.setConsent(saved.status === 'ready' ? saved.data.consent : null);
  useSaved.setState(saved, true);
}

function publishLedger(ledger: Ledger, now: number): void {
  watchFrom(ledger, now);
  publish({ status: 'ready', saveFailed: ready()?.saveFailed ?? false, ...ledger });
}

function changed(ledger: Ledger, change: Change, now: number): Ledger {
  const next = afterChange(ledger, change(caughtUp(ledger, now)), now);
  watchFrom(next, now);
  return next;
}

/** On opening, a check first notes what grew since the one before. */
function checked(ledger: Ledger, moment: 'opening' | 'leaving', now: number): Ledger {
  const { plan, data } = ledger;
  const growth =
    moment === 'opening' ? growthSince(plan, data.checkLog, now) : data.checkLog?.growth;
  return { plan, data: { ...caughtUp(ledger, now), checkLog: checkLogAt(plan, now, growth) } };
}

async function takeInStorage(moment?: 'opening'): Promise<void> {
  const loaded = await storage.load();
  // Changes to data that another window deleted or replaced go with it.
  const job = loaded.status === 'ready' ? loaded.data.profile.id : undefined;
  if (!job || (job !== storedJob && job !== ready()?.data.profile.id)) unsaved = [];
  storedJob = job;
  if (loaded.status !== 'ready') return publish(loaded);

  const now = currentInstant();
  watchFromLastCheck(loaded.data);
  const stored = { data: loaded.data, plan: buildPlan(loaded.data) };
  const ledger = unsaved.reduce((sofar, change) => changed(sofar, change, now), stored);
  publishLedger(
    moment ? checked(ledger, moment, now) : { ...ledger, data: caughtUp(ledger, now) },
    now,
  );
}

async function takeInOtherWindows(): Promise<void> {
  if (await storage.changedElsewhere()) await takeInStorage();
}

export function followOtherWindows(): Promise<void> {
  return inTurn(takeInOtherWindows).catch(() => {});
}

async function writeUnsaved(): Promise<void> {
  // A window may have slept through another's change, or a failed read may have hidden the data.
  await takeInOtherWindows();
  const state = ready();
  const count = unsaved.length;
  if (state) await storage.save(state.data);
  unsaved = unsaved.slice(count);
  storedJob = state?.data.profile.id;
}

/** Writes whatever storage lacks. After a failure the data stays in memory, to be tried again. */
export function save(): Promise<boolean> {
  return inTurn(async () => {
    if (!ready()) return false;
    const saveFailed = await writeUnsaved().then(
      () => false,
      () => true,
    );
    const state = ready();
    if (state?.saveFailed && !saveFailed) toast(t('storage.saved'));
    if (state && state.saveFailed !== saveFailed) publish({ ...state, saveFailed });
    return state !== null && !saveFailed;
  });
}

export async function load(): Promise<void> {
  await inTurn(() => takeInStorage('opening'));
  await save();
}

async function commit(change: Change, ledger: Ledger, now: number): Promise<boolean> {
  unsaved.push(change);
  publishLedger(ledger, now);
  const saved = await save();
  // The inline error stands at the top of the page, which may be scrolled away.
  if (ready()?.saveFailed) toast(t('storage.notSaved'));
  void refreshWidgetsAndAlerts();
  return saved;
}

/** Puts other data in place of whatever there is: onboarding, a new job or a backup. */
export function replaceAll(data: SavedData): Promise<boolean> {
  const now = currentInstant();
  return commit(() => data, afterChange(null, data, now), now);
}

/** The one way to change the data. Resolves to whether the change reached storage. */
export async function edit(change: Change): Promise<boolean> {
  const state = ready();
  const now = currentInstant();
  return state !== null && commit(change, changed(state, change, now), now);
}

export async function logCheck(moment: 'opening' | 'leaving'): Promise<void> {
  const state = ready();
  if (!state) return;
  const now = currentInstant();
  publishLedger(checked(state, moment, now), now);
  await save();
}

/** Runs on every tick, so it does nothing until a milestone or a midnight is due. */
export function followClock(now: number): void {
  const state = isDue(now) && ready();
  if (!state) return;
  // What grew was news at opening. On another day, or with the clock set back, it would mislead.
  const growth = isLaterThatDay(now) ? state.data.checkLog?.growth : null;
  const checkLog = checkLogAt(state.plan, now, growth);
  publishLedger({ plan: state.plan, data: { ...caughtUp(state, now), checkLog } }, now);
  void save();
}

export function eraseAll(): Promise<boolean> {
  return inTurn(async () => {
    try {
      await Promise.all([clearWidgetsAndAlerts(), sharing.clear()]);
      await storage.erase();
    } catch {
      return false;
    }
    unsaved = [];
    publish({ status: 'empty' });
    return true;
  });
}
