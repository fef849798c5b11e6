const { cleanupAsync, configure } = require('@testing-library/react-native/pure');
const timers = require('node:timers');
require('react-native-gesture-handler/jestSetup');

// Hermes lacks these constructors, so the tests must not rely on Node's.
delete Intl.PluralRules;
delete Intl.ListFormat;
delete Intl.RelativeTimeFormat;
delete Intl.DisplayNames;
delete Intl.Segmenter;
delete Intl.Locale;

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native/Libraries/Modal/Modal', () => require('./ModalMock'));

// Otherwise each icon loads its font and updates its state outside `act`.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

// FlashList renders no rows without measured sizes.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

configure({ asyncUtilTimeout: 10_000 });

// The library's own hook yields to the event loop first, where a timer can render outside `act`.
afterEach(() => cleanupAsync());

// A pending garbage collection timer must not keep the Jest worker alive.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => timers.setTimeout(callback, delayMs).unref(),
  clearTimeout: timers.clearTimeout,
  setInterval: timers.setInterval,
  clearInterval: timers.clearInterval,
});
