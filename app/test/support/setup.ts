import 'react-native-gesture-handler/jestSetup';
import { Alert, ScrollView, View } from 'react-native';
import { device, resetDevice } from './device';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// The sheet is the real one, on the real Reanimated. The router's test library would put in the mock.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measured = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measured(390, 700),
    measureFirstChildLayout: measured(390, 0),
    measureItemLayout: measured(195, 60),
  };
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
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
jest.mock('expo-notifications', () => ({
  cancelScheduledNotificationAsync: async () => undefined,
  getAllScheduledNotificationsAsync: async () => [],
}));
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

// What a phone has and Jest's React Native lacks. Nothing is laid out here, so nothing needs scrolling into view.
global.requestIdleCallback = (callback) => setTimeout(callback);
ScrollView.prototype.getNativeScrollRef = () => null;
View.prototype.getBoundingClientRect = () => ({ height: 0 });

beforeEach(() => {
  resetDevice();
  jest.spyOn(Alert, 'alert').mockImplementation((title) => device.toasts.push(title));
});
