import {
  parseLocaleOption,
  parseModeOption,
  parseRedactOption,
  parseSetOption,
} from './commandOptions';

test.each([
  ['--locale', 'German (DE)', parseLocaleOption],
  ['--mode', 'gray', parseModeOption],
  ['--set', 'amount', parseSetOption],
  ['--set', ' =5', parseSetOption],
  ['--redact', '1:10,20,30,40', parseRedactOption],
  ['--redact', '1:0.1,0.2', parseRedactOption],
])('names the option in the error for %s "%s"', (option, text, parseOption) => {
  expect(() => parseOption(text)).toThrow(`${option} "${text}"`);
});

test('parseSetOption splits at the first "=" and trims the key', () => {
  expect(parseSetOption('paid with =a=b')).toEqual({ key: 'paid with', valueText: 'a=b' });
});
