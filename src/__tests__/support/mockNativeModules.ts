jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  default: require('./MockModal').MockModal,
}));
jest.mock(
  'react-native/Libraries/Components/Switch/AndroidSwitchNativeComponent',
  () => ({
    __esModule: true,
    default: require('./MockAndroidSwitch').MockAndroidSwitch,
  }),
);
