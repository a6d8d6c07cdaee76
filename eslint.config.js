const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Each floor may import only the floors after it.
const FLOORS = [
  'app',
  'components',
  'hooks',
  'stores',
  'services',
  'format',
  'locales',
  'payroll',
  'models',
  'units',
  'constants',
];
const PURE = ['payroll', 'units'];
const TESTS = ['**/*.test.{ts,tsx}', 'tests/{browser,native,support}/**'];

const LIBRARY_LIMITS = {
  format: [{ group: ['react*', 'expo*', 'zustand'], message: 'This folder only words things.' }],
  ...Object.fromEntries(
    PURE.map((floor) => [
      floor,
      [
        {
          regex: '^(?!\\./|@/(units|models)/|@/constants/(law|limits|holidays)$)',
          message: 'This folder is pure: no library, wording or I/O.',
        },
      ],
    ]),
  ),
};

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
            group: [...FLOORS.slice(0, index), 'tests', 'scripts'].map((above) => `@/${above}/*`),
            message: 'Imports only go down.',
            allowTypeImports: floor === 'constants',
          },
          { group: ['../*'], message: 'Use the @/ alias outside this folder.' },
          ...(LIBRARY_LIMITS[floor] ?? []),
        ],
      },
    ],
  },
}));

const message = 'This folder is pure: take it as an argument.';
const pure = {
  files: PURE.map((floor) => `${floor}/**`),
  ignores: TESTS,
  rules: {
    'no-restricted-globals': [
      'error',
      ...[
        'console',
        'crypto',
        'document',
        'fetch',
        'globalThis',
        'Intl',
        'localStorage',
        'navigator',
        'performance',
        'process',
        'require',
        'setInterval',
        'setTimeout',
        'window',
      ].map((name) => ({ name, message })),
    ],
    'no-restricted-properties': [
      'error',
      { object: 'Date', property: 'now', message },
      { object: 'Math', property: 'random', message },
    ],
    'no-restricted-syntax': [
      'error',
      { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message },
      { selector: "CallExpression[callee.name='Date']", message },
      { selector: 'ImportExpression', message },
    ],
  },
};

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'ios', 'android', 'test-results'] },
  expo,
  ...importsOnlyDown,
  pure,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
]);
