jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('./mockNetInfo'));
jest.mock('axios', () => require('./nodeAxios').axios);
jest.mock('expo-haptics');
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('zustand', () => require('./mockZustand'));

// FlashList's own jestSetup fails, and only its measurements need a native view.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// react-native-modal uses the deprecated InteractionManager. Other deprecations still print.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
  const warnOnce = jest.requireActual('react-native/Libraries/Utilities/warnOnce').default;
  return {
    __esModule: true,
    default: (key, message) => key !== 'interaction-manager-deprecated' && warnOnce(key, message),
  };
});

require('./mockDateTimePicker');

// The preset's mock of this function would record a call for each component that React renders.
performance.now = Date.now;

// The router's test library installs Reanimated's mock, which breaks the carousel.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
require('expo-router/testing-library');
require('react-native-reanimated').setUpTests();

// The worklets mock runs a frame every millisecond, which makes each animation 16 times the work.
const FRAME_DURATION_MS = 16;
global.requestAnimationFrame = (callback) =>
  setTimeout(() => callback(performance.now()), FRAME_DURATION_MS);

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T10:00:00') });
  jest.clearAllMocks();
  require('./device').installAppStateMock();
  require('./mockNetInfo').resetNetInfo();
  require('./mockZustand').resetStores();
  await require('@react-native-async-storage/async-storage').clear();
});
