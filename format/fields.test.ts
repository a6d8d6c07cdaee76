import * as fc from 'fast-check';
import * as v from 'valibot';

import { i18n } from '@/locales/i18n';
import { SEEDED } from '@/tests/support/arbitraries';
import { dayOf } from '@/units/days';

import { formatDays, formatDecimal, formatSpokenWon, formatWon } from './amounts';
import { formatDayRange } from './dates';
import * as fields from './fields';

afterEach(() => i18n.changeLanguage('en'));

const salary = fields.asPay(fields.won('month'));
const outcome = (field, text) => {
  const result = v.safeParse(field, text);
  return result.success ? result.output : result.issues[0].message;
};

test.each([
  '3000000',
  '3,000,000',
  ' 3 000 000 ',
  '３，０００，０００',
  '₩3,000,000',
  '￦ 3000000',
  '\\3,000,000',
  '3,000,000원',
  '300만',
  '300 만 원',
  '3백만원',
  '삼백만',
  '월 300만원',
  '세전 월급 300만',
  '3,000,000원정',
  '0.03억',
  '\u200E3,000,000\u00A0\n',
  '300만'.normalize('NFD'),
])('%j is three million', (text) => expect(outcome(salary, text)).toBe(3_000_000));

test.each([
  ['1억 2,500만', 125_000_000],
  ['250만 5천', 2_505_000],
  ['1만320원', 10_320],
  ['만원', 10_000],
  ['2.5만', 25_000],
  ['3.5천만', 35_000_000],
  ['이백오십일만 오천', 2_515_000],
  ['10억', 1_000_000_000],
])('%j is %d', (text, amount) => expect(outcome(salary, text)).toBe(amount));

test.each([
  ...[
    '3.5',
    '-1',
    '1e6',
    '0x10',
    '3.000.000',
    '4.200만',
    '1.00005만',
    '삼삼만',
    '10320\t20',
    '10²',
    '원',
    '1만1만',
    '1만20000',
    '1억5천',
    '1억 2,000',
  ].map((text) => [text, /whole won/]),
  ...['3,5', '3,000,00', '3,5000,000', '3,000,0000', '10,3200', '10320 20', '10,320 200'].map(
    (text) => [text, /commas/],
  ),
  ['연봉 1,800만', /month’s amount/],
  ['  ', /Enter an amount/],
  ['0', /at least ₩1/],
  ['1000000001', /at most ₩1,000,000,000/],
])('%j is refused', (text, cause) => expect(outcome(salary, text)).toMatch(cause));

test('a wage may carry its label', () =>
  expect(outcome(fields.won('hour'), '시급 10,320원')).toBe(10_320));

// A pattern that backtracks would take minutes over this.
test('a million pasted digits are refused', () => {
  const pasted = '9'.repeat(1_000_000);
  expect(outcome(salary, `${pasted}원`)).toMatch(/at most ₩1,000,000,000/);
  expect(outcome(fields.weeklyHours, `${pasted}x`)).toMatch(/1 to 80/);
});

test('whatever the app writes, it reads back', () =>
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e9 }), (amount) => {
      expect(outcome(salary, formatSpokenWon(amount))).toBe(amount);
      expect(outcome(salary, formatWon(amount))).toBe(amount);
    }),
    SEEDED,
  ));

test('hours take decimals and name their limits', () => {
  for (const text of [
    '14.5',
    '14,5',
    '１４．５',
    '14.5시간',
    '14.5 h',
    '주 14.5시간',
    '14시간 30분',
    '14시간 반',
    '14h 30m',
  ]) {
    expect(outcome(fields.weeklyHours, text)).toBe(14.5);
  }
  for (const text of ['', '0.9', '80.1', '1e1', '14:30', '1 4', '14시간 75분', '1,000']) {
    expect(outcome(fields.weeklyHours, text)).toMatch(/1 to 80/);
  }
});

test('dates stay within their limits', () => {
  const today = dayOf('2027-01-06');
  expect(outcome(fields.startDate(today), '2037-01-06')).toBe('2037-01-06');
  expect(outcome(fields.startDate(today), '2037-01-07')).toMatch(/10 years/);
  expect(outcome(fields.startDate(today), '1949-12-31')).toMatch(/1950/);
  expect(outcome(fields.startDate(today), '2027-02-30')).toMatch(/Complete the date/);
  expect(outcome(fields.effectiveDate('2025-01-06', today), '2025-01-05')).toMatch(/start date/);
  expect(outcome(fields.dateInService('2025-01-06', today), '2027-01-07')).toMatch(/after today/);
});

test('amounts are cut, once float noise is gone', () => {
  expect(formatWon(2_499_999.999999994)).toBe('₩2,500,000');
  expect(formatWon(999_999.999, 2)).toBe('₩999,999.99');
  expect([0, 20, 100, 14.9, 14.999999].map(formatDecimal)).toEqual([
    '0',
    '20',
    '100',
    '14.9',
    '14.99',
  ]);
});

test('each language has its own way with won, days and dates', async () => {
  const period = { first: dayOf('2026-12-21'), last: dayOf('2027-01-20') };
  const texts = () => [formatWon(1234), formatDays(1), formatDays(1305), formatDayRange(period)];
  expect(texts()).toEqual(['₩1,234', '1 day', '1,305 days', 'Dec 21st–Jan 20th']);
  await i18n.changeLanguage('ko');
  expect(texts()).toEqual(['1,234원', '1일', '1,305일', '12월 21일–1월 20일']);
  expect([3e6, 10_320].map(formatSpokenWon)).toEqual(['300만 원', '1만 320원']);
});
