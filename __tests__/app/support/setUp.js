/* eslint-env jest */
require('react-native-gesture-handler/jestSetup');

// Screens run over the real services, on the platform that `startApp` gives them.
jest.mock('../../../src/services/device/platform', () => ({}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
