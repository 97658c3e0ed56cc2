import 'react-native-gesture-handler/jestSetup';
import { Alert } from 'react-native';
import { device, resetDevice } from './device';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
  cubicBezier: () => 'ease-out',
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheet'));
jest.mock('burnt', () => ({ toast: ({ title }) => require('./device').device.toasts.push(title) }));
jest.mock('@/platform/privateFolder', () => ({ privateDatabaseFolder: () => undefined }));
jest.mock('@shopify/react-native-skia', () => require('./charts').skia);
jest.mock('victory-native', () => require('./charts').victory);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: async () => false,
  setGenericPassword: async () => false,
  resetGenericPassword: async () => true,
}));
jest.mock('expo-notifications', () => ({ cancelScheduledNotificationAsync: async () => undefined }));
jest.mock('expo-sqlite', () => require('./device').sqlite);
jest.mock('expo-secure-store', () => require('./device').secureStore);
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB' }],
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true }],
}));

// A phone has no Buffer. Finding Node's, this library would take Expo's decoder for a complete one.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = global;
  global.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  global.Buffer = Buffer;
  return library;
});

beforeEach(() => {
  resetDevice();
  jest.spyOn(Alert, 'alert').mockImplementation((title) => device.toasts.push(title));
});
