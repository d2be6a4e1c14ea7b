/** The dependencies that ship only ES modules or untranspiled React Native code. */
const TRANSPILED_PACKAGES = [
  '@react-native[^/]*',
  'react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'nativewind',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'standard-navigation',
  'uuid',
  'victory[^/]*',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/__tests__'],
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`,
  ],
};

const serverOptions = {
  globalSetup: '<rootDir>/__tests__/support/startServer.ts',
  globalTeardown: '<rootDir>/__tests__/support/stopServer.ts',
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/src/**/*.test.ts'],
      ...sharedOptions,
    },
    {
      displayName: 'integration',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      ...sharedOptions,
      ...serverOptions,
    },
    {
      displayName: 'screens',
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
      ...sharedOptions,
      ...serverOptions,
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      moduleNameMapper: {'^(victory-[\\w-]+)/es$': '$1'},
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpScreens.ts'],
    },
  ],
};
