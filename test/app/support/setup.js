import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The provider renders nothing until the phone has measured its insets.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Node has these and Hermes does not: code that needs one must fail here too.
delete global.structuredClone;
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
