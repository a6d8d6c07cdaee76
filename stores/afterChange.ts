import { randomUUID } from 'expo-crypto';

import type { SavedData } from '@/models/stored';
import { checkLogAt } from '@/payroll/lastCheck';
import { afterEdit } from '@/payroll/milestones';
import { buildPlan } from '@/payroll/plan';

import type { Ledger } from './saved';

/** What follows from new data. What it crosses is recorded silently, and never reads as earnings. */
export function afterChange(before: Ledger | null, data: SavedData, now: number): Ledger {
  const plan = buildPlan(data, before?.plan);
  if (plan === before?.plan) {
    return { plan, data: { ...data, checkLog: checkLogAt(plan, now, data.checkLog?.growth) } };
  }
  const edit = {
    at: Math.max(now, Date.parse(data.profile.createdAt)),
    startMoved: before !== null && plan.startDay !== before.plan.startDay,
  };
  const milestones = afterEdit(plan, data.milestones, edit, randomUUID);
  return { plan, data: { ...data, milestones, checkLog: checkLogAt(plan, now) } };
}
