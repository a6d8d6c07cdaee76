import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { formatNumber } from '@/format/amounts';
import { figuresOn } from '@/payroll/figures';
import { valueAt } from '@/payroll/line';
import { counterAt } from '@/payroll/severance';
import { buildSnapshot } from '@/services/widget/snapshot';
import { life, SEEDED } from '@/tests/support/arbitraries';
import { planOf, savedData } from '@/tests/support/samples';
import { dayAt } from '@/units/days';

const JAR = '.cache/segments.jar';
const SOURCES = [
  'modules/pay-widget/android/src/main/java/expo/modules/paywidget/Segment.kt',
  'modules/pay-widget/check/ReadSegments.kt',
];

test('the Android widget shows the same won as the app', () => {
  execFileSync('kotlinc', [...SOURCES, '-include-runtime', '-d', JAR]);

  for (const sample of fc.sample(life, { ...SEEDED, numRuns: 12 })) {
    const plan = planOf(sample);
    const { segments } = buildSnapshot(savedData(sample).profile, plan, sample.now);
    const instants = segments.flatMap(({ start, end }, day) => [
      start,
      start + day * 137_000,
      end - 1,
    ]);
    const expected = instants.map((instant) => {
      const { pay, severance } = figuresOn(plan, dayAt(instant));
      return `${formatNumber(valueAt(pay, instant))} ${formatNumber(counterAt(severance, instant))}`;
    });

    const input = [
      ...segments.map((day) =>
        [day.start, day.end, day.payFrom, day.payTo, day.severanceFrom, day.severanceTo].join(' '),
      ),
      '',
      ...instants,
      segments.at(-1).end,
    ].join('\n');
    const shown = execFileSync('java', ['-jar', JAR], { input, encoding: 'utf8' });
    assert.deepEqual(shown.trim().split('\n'), [...expected, 'none']);
  }
});
