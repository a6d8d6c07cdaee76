process.env.TZ = 'Asia/Seoul';

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.cache/'],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  testMatch: ['<rootDir>/{app,components,hooks,services,stores}/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['\\.node\\.test\\.'],
  transformIgnorePatterns: ['node_modules/(?!@?(react-native|react-navigation|expo|standard-nav))'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'pure',
      testEnvironment: '<rootDir>/testing/zoneEnvironment.js',
      testMatch: [
        '<rootDir>/{constants,format,locales,payroll}/**/*.test.ts',
        '<rootDir>/**/*.node.test.ts',
      ],
    },
    phone('ios'),
    phone('android'),
  ],
};
