import { english } from './english';
import { german } from './german';

/** `{{value}}` of i18next, `{title}` of a file name pattern and `<token>` of the filing sentence. */
const PLACEHOLDER_PATTERN = /\{\{[^{}]+\}\}|\{\w+|<\w+>/g;

function listPlaceholders(translations: object, keyPrefix = ''): [string, string[]][] {
  return Object.entries(translations).flatMap(([key, value]): [string, string[]][] =>
    typeof value === 'string'
      ? [[keyPrefix + key, [...new Set(value.match(PLACEHOLDER_PATTERN))].sort()]]
      : listPlaceholders(value, `${keyPrefix}${key}.`),
  );
}

test('German has the keys of English, each with the same placeholders', () => {
  const expected = Object.fromEntries(listPlaceholders(english));

  expect(expected['errors.invalidPropertyValue']).toEqual(['{{key}}', '{{value}}']);
  expect(Object.fromEntries(listPlaceholders(german))).toEqual(expected);
});
