// Stand-ins for what only a phone has.
import fc from 'fast-check';
import 'react-native-gesture-handler/jestSetup';
import './appState';
import './worklets';

fc.configureGlobal({seed: 2027, numRuns: 200});

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-gesture-handler', () => {
  const library = jest.requireActual('react-native-gesture-handler');
  require('./worklets').exemptGesturesOnJs(library.Gesture);
  return library;
});
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {expoConfig: require('../app.config')},
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{languageCode: 'en'}],
  useLocales: () => [{languageCode: 'en'}],
}));
jest.mock('expo-linking', () => ({
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn(async () => ({}))}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: {open: jest.fn()},
}));
jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(async () => {}),
  BackgroundTaskResult: {Success: 1, Failed: 2},
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = height => () => ({x: 0, y: 0, width: 390, height});
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: size(844),
    measureFirstChildLayout: size(844),
    measureItemLayout: size(60),
  };
});

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics/src/Haptics.types'),
  selectionAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

jest.mock('expo-location', () => {
  const {locationPermission: permission} = require('./permissions');
  const onceAllowed = answer => async () => {
    if (!permission.read().granted) throw new Error('Not authorized');
    return answer;
  };
  return {
    Accuracy: {Balanced: 3},
    getForegroundPermissionsAsync: jest.fn(async () => permission.read()),
    requestForegroundPermissionsAsync: jest.fn(() =>
      permission.request().then(permission.read),
    ),
    getLastKnownPositionAsync: onceAllowed(null),
    getCurrentPositionAsync: jest.fn(
      onceAllowed({coords: {latitude: 37.5, longitude: 126.9}}),
    ),
  };
});

jest.mock('expo-notifications', () => {
  const {
    notificationPermission: permission,
    readNotificationPermission: read,
  } = require('./permissions');
  return {
    AndroidImportance: {HIGH: 6},
    getPermissionsAsync: jest.fn(async () => read()),
    requestPermissionsAsync: jest.fn(() => permission.request().then(read)),
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => null,
    scheduleNotificationAsync: jest.fn(async () => ''),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse() {},
    addNotificationResponseReceivedListener: jest.fn(() => ({remove() {}})),
  };
});

jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  requestWidgetUpdate: jest.fn(async () => {}),
  registerWidgetTaskHandler: jest.fn(),
}));

jest.mock('@bacons/apple-targets', () => ({
  ExtensionStorage: class {
    static written = new Map();
    static reloadWidget() {}
    constructor(group) {
      this.set = (key, value) =>
        this.constructor.written.set(`${group} ${key}`, value);
    }
  },
}));

jest.mock(
  'react-native-maps',
  () => require('./drawLogGoogle').googleMapsStandIn,
);

jest.mock('react-native-svg', () => require('./drawLogSvg').svgStandIn);
