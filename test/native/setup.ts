import 'react-native-gesture-handler/jestSetup';

// Native modules, through their makers' mocks where there are any.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

// FlashList draws no row until it has been measured. Its own Jest setup names an export that it no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(60),
  };
});

// The back end: these tests are about rendering, and the browser tests use the emulators.
jest.mock('../../services/store', () => jest.requireActual('./sampleStore'));
jest.mock('../../services/serverWatch', () => ({ watchServer: () => () => {} }));
jest.mock('../../firebase/clients', () => ({ connectFirebase() {}, clients: () => ({ auth: {} }) }));
jest.mock('firebase/auth', () => ({ onAuthStateChanged: jest.fn() }));
jest.mock('../../services/call', () => ({ call: jest.fn(() => new Promise(() => {})) }));

// Live data arrives on its own time, as on a phone, and the tests wait for what shows.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
