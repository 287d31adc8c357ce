import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
// Silences React Native's deprecation notices, which @react-navigation/stack triggers on import.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ default: () => {} }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-font', () => ({ loadAsync: async () => {} }));
jest.mock('expo-video', () => require('./expoVideoMock'));
// The real icon loads its font in an effect. Icons are decorative, so no test reads them.
jest.mock('@react-native-vector-icons/feather', () => ({ Feather: () => null }));
// The iOS control is one native view; the library's JavaScript control has buttons to press.
jest.mock('@react-native-segmented-control/segmented-control', () =>
  jest.requireActual('@react-native-segmented-control/segmented-control/js/SegmentedControl.js'),
);
