// A zone with daylight saving time, away from UTC, so that tests catch date arithmetic done in UTC.
process.env.TZ = 'America/Chicago';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'uuid',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/src', '<rootDir>/test'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
      transform: { '^.+\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    },
    {
      displayName: 'content',
      roots: ['<rootDir>/content/tools'],
      transform: { '\\.(m?js|ts)$': 'babel-jest' },
      transformIgnorePatterns: ['node_modules/(?!d3-)'],
    },
  ],
};
