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

jest.mock('expo-file-system', () => require('../doubles/fileSystem'));
jest.mock('expo-image-manipulator', () =>
  require('../doubles/imageManipulator'),
);
jest.mock('react-native-image-picker', () => require('../doubles/imagePicker'));
jest.mock('react-native-nitro-image', () => require('../doubles/nitroImage'));
jest.mock('react-native-vision-camera', () =>
  require('../doubles/visionCamera'),
);

jest.mock('expo-audio', () => require('../doubles/audio'));
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../doubles/nativeStorage').fs,
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock.js'),
);
