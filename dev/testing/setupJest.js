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
