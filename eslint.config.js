const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Each floor may import only the floors after it.
const FLOORS = [
  'app',
  'components',
  'hooks',
  'stores',
  'services',
  'payroll',
  'format',
  'locales',
  'models',
  'constants',
];
const TESTS = ['**/*.test.{ts,tsx}', 'checks/**', 'e2e/**', 'testing/**'];

// Constants name a theme by its stored type, and a type leaves no import behind.
const importsOnlyDown = FLOORS.map((floor, index) => ({
  files: [`${floor}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: [...FLOORS.slice(0, index), 'testing', 'scripts', 'bench'].map(
              (above) => `@/${above}/*`,
            ),
            message: 'Imports only go down.',
            allowTypeImports: floor === 'constants',
          },
          { group: ['../*'], message: 'Use the @/ alias outside this folder.' },
          ...(['payroll', 'format'].includes(floor)
            ? [{ group: ['react*', 'expo*', 'zustand'], message: 'This folder is pure.' }]
            : []),
        ],
      },
    ],
  },
}));

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'ios', 'android', 'test-results'] },
  expo,
  ...importsOnlyDown,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
]);
