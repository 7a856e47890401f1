const sharedConfig = {
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.ts'],
  moduleNameMapper: {
    // The library's compiled copy has no worklet markers and reports false errors.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  modulePathIgnorePatterns: ['/build/'],
};

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/test/{unit,screens}/**/*.test.ts?(x)'],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/screens/**/*.test.ts?(x)'],
    },
  ],
};
