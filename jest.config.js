// The tests that reach platform-specific code: native adapters, modals, pickers and switches.
// Every other test would repeat its iOS run.
const ANDROID_TESTS = [
  '**/*.android.test.*',
  '**/core/notificationDisplay/*.test.*',
  '**/features/{bookings,media,settings}/*.test.*',
  '**/features/calendar/*Sheet.test.*',
  '**/navigation/*.test.*',
  '**/shared/components/*.test.*',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    // Selects `Platform.OS` and the `.ios` or `.android` files of React Native and its libraries.
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch,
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
  };
}

module.exports = {
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}', '!**/*.android.test.*']),
    createProject('android', [...ANDROID_TESTS, '!**/*.ios.test.*']),
  ],
  // The first test of a file also compiles the modules that React Native loads lazily.
  testTimeout: 60_000,
};
