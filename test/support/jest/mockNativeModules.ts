import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ timeZone: 'Asia/Shanghai' }],
}));

jest.mock('expo-navigation-bar', () => ({ NavigationBar: jest.fn(() => null) }));

// Jest has no layout, so FlashList is told that a phone-sized window holds rows of 80 points.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

function mockAndroidPicker() {
  return { __esModule: true, default: { open: jest.fn(), dismiss: jest.fn() } };
}
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => mockAndroidPicker());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => mockAndroidPicker());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => mockAndroidPicker());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => mockAndroidPicker());

// Jest has no native views, so a sheet's scroll view has no handle of its own.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// React Native defines these two globals, but its Jest preset does not.
globalThis.requestIdleCallback = (callback) => setTimeout(() => callback({ timeRemaining: () => 50 }));
globalThis.cancelIdleCallback = (timer) => clearTimeout(timer);
