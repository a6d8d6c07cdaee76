process.env.TZ = 'Asia/Seoul';

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.cache/'],
  transformIgnorePatterns: [
    'node_modules/(?!@?(react-native|react-navigation|expo|standard-nav|hyunbinseo|d3-|internmap))',
  ],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  testMatch: ['<rootDir>/{app,components,hooks,services,stores}/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['\\.node\\.test\\.'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'pure',
      testEnvironment: '<rootDir>/tests/support/zoneEnvironment.js',
      testMatch: [
        '<rootDir>/{constants,format,locales,models,payroll,units}/**/*.test.ts',
        '<rootDir>/**/*.node.test.ts',
      ],
    },
    phone('ios'),
    phone('android'),
  ],
};
