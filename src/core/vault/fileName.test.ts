import fc from 'fast-check';
import { Buffer } from 'node:buffer';
import { PROPERTY_TEST_OPTIONS, syntaxTextArbitrary } from '../../../test/vault/syntaxArbitrary';
import { chooseFreeFileName, sanitizeFileName, validateFileName } from './fileName';

describe('sanitizeFileName', () => {
  it.each([
    ['a/b\\c:d*e?f"g<h>i|j', 'abcdefghij'],
    ['Invoice #42 [[copy]] ^1 %%x', 'Invoice 42 copy 1 x'],
    ['100% paid', '100% paid'],
    [' ..hidden. ', 'hidden'],
    ['two\nlines\u00a0 here', 'two lines here'],
    ['Bu\u0308ro', 'Büro'],
    ['bill\u202efdp', 'billfdp'],
    ['CON', 'CON_'],
    ['???', ''],
  ])('maps %j to %j', (text, expectedName) => {
    expect(sanitizeFileName(text)).toBe(expectedName);
  });

  it('truncates to 120 characters', () => {
    expect(sanitizeFileName('a'.repeat(500))).toBe('a'.repeat(120));
  });

  it('truncates to 240 UTF-8 bytes', () => {
    expect(sanitizeFileName('請'.repeat(120))).toBe('請'.repeat(80));
  });

  it('truncates between emoji sequences', () => {
    expect(sanitizeFileName('👩‍👩‍👧'.repeat(20))).toBe('👩‍👩‍👧'.repeat(13));
  });

  it('returns a valid or empty name for any text', () => {
    const property = fc.property(syntaxTextArbitrary, (text) => {
      const fileName = sanitizeFileName(text);
      expect(validateFileName(fileName)).toBe(fileName === '' ? 'empty' : null);
    });
    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });

  it('is idempotent', () => {
    const property = fc.property(syntaxTextArbitrary.map(sanitizeFileName), (fileName) => {
      expect(sanitizeFileName(fileName)).toBe(fileName);
    });
    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});

test.each([
  ['Bill v1.2 ', null],
  [' ', 'empty'],
  ['a:b', 'forbiddenCharacter'],
  ['a%%b', 'forbiddenCharacter'],
  ['.bill', 'leadingDot'],
  ['bill.', 'trailingDot'],
  ['nul', 'reservedName'],
  ['請'.repeat(81), 'tooLong'],
])('validateFileName reports %j as %j', (fileName, expectedProblem) => {
  expect(validateFileName(fileName)).toBe(expectedProblem);
});

test.each(['請', 'a'])(
  'chooseFreeFileName fits the suffix into a full-length name of %j',
  (character) => {
    const existingName = sanitizeFileName(character.repeat(120));
    const fileName = chooseFreeFileName(existingName, (candidate) => candidate === existingName);
    expect(fileName).toMatch(new RegExp(`^${character}+ 2$`));
    expect(fileName.length).toBeLessThanOrEqual(120);
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(240);
  },
);
