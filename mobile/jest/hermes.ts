// Takes from Node what the phones' engine lacks, so that a library that needs it fails here too.
import { Platform } from 'react-native';

const MISSING: [owner: object, names: string[]][] = [
  [globalThis, ['crypto']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'],
  ],
  [Array.prototype, ['toSorted']],
];

for (const [owner, names] of MISSING) for (const name of names) Reflect.deleteProperty(owner, name);

// On iOS a part ends at any character that is not a letter or a digit.
if (Platform.OS === 'ios') {
  const { formatToParts } = Intl.DateTimeFormat.prototype;
  Intl.DateTimeFormat.prototype.formatToParts = function (date) {
    return formatToParts.call(this, date).flatMap(({ type, value }) => {
      const [first = '', ...rest] = value.split(/(?=\W)/);
      return [{ type, value: first }, ...rest.map((more) => ({ type: 'literal' as const, value: more }))];
    });
  };
}
