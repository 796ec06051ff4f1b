// expo/fetch needs its native module. This selects Node's fetch, which reaches the test server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@testing-library/react-native/dont-cleanup-after-each',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
};
