module.exports = {
  preset: 'jest-expo/android',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.js'],
  // The contract suite has its own configuration.
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/dev/contract/'],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/dev/testing/jestSetup.js'],
  // A screen test's first render transforms React Native, which is slow with an empty cache.
  testTimeout: 60 * 1000,
};
