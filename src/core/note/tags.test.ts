import { normalizeTag, parseTags } from './tags';

test.each([
  ['#bill', 'bill'],
  [' Tax return 2025 ', 'Tax-return-2025'],
  ['/home // power/', 'home/power'],
  ['Müller & Söhne', 'Müller-Söhne'],
  ['to_do-👩‍💻', 'to_do-👩‍💻'],
  ['2025', null],
  ['#!?', null],
])('normalizeTag maps %j to %j', (text, expectedTag) => {
  expect(normalizeTag(text)).toBe(expectedTag);
});

test('parseTags splits at commas, spaces and number signs', () => {
  expect(parseTags('a, b c#d')).toEqual(['a', 'b', 'c', 'd']);
});

test('parseTags keeps the first of two tags that differ only in case', () => {
  expect(parseTags('Bill bill')).toEqual(['Bill']);
});
