import { en } from './en';
import { ko } from './ko';

const placeholders = (strings) =>
  typeof strings === 'string'
    ? (strings.match(/{{\w+}}/g) ?? []).sort()
    : Object.fromEntries(Object.entries(strings).map(([key, value]) => [key, placeholders(value)]));

test('both languages fill in the same values', () =>
  expect(placeholders(ko)).toEqual(placeholders(en)));

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  const missing = jest.replaceProperty(globalThis, 'Intl', {});
  const { t } = jest.requireActual('./i18n');
  const days = (count, lng) => t('unit.days', { count, shown: count, lng });
  expect([days(1, 'en'), days(2, 'en'), days(1, 'ko')]).toEqual(['1 day', '2 days', '1일']);
  missing.restore();
});
