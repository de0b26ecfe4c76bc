module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/src/__tests__/support/mockNativeModules.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/resetClock.ts'],
  // These packages ship ES modules.
  transformIgnorePatterns: [
    'node_modules/(?!(@notifee|react-native[^/]*|@react-native[^/]*|@react-navigation|@shopify/flash-list|@reduxjs/toolkit|immer|react-redux)/)',
  ],
  fakeTimers: {
    enableGlobally: true,
    // Friday 8 January 2027, 10:42 in the fixture business's timezone.
    now: Date.parse('2027-01-08T13:42:00Z'),
    // Socket.IO captures process.nextTick when it is imported.
    doNotFake: ['nextTick'],
  },
  // The first test of a file also compiles the modules that React Native loads lazily.
  testTimeout: 60_000,
};
