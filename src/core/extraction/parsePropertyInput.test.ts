import fc from 'fast-check';
import type { PropertyData, PropertyType } from '../model/property';
import { parsePropertyInput } from './parsePropertyInput';

describe.each(['de-DE', 'en-US'])('parsePropertyInput under locale %s', (locale) => {
  it.each<[PropertyType, string, PropertyData]>([
    ['number', '12,50', 12.5],
    ['number', '12.50', 12.5],
    ['number', '1.234,56', 1234.56],
    ['number', '1,234.56', 1234.56],
    ['number', '1 234,56 €', 1234.56],
    ['number', '-$5', -5],
    ['number', '0', 0],
    ['number', '0,125', 0.125],
    ['number', '12,', 12],
    ['number', ' ', null],
    ['date', '4.3.2025', '2025-03-04'],
    ['date', ' 2025-03-04 ', '2025-03-04'],
    ['date', '4 March 2025', '2025-03-04'],
    ['datetime', '2025-03-04T10:30:15', '2025-03-04T10:30:15'],
    ['datetime', '04.03.2025 9:05', '2025-03-04T09:05:00'],
    ['datetime', 'March 4, 2025, 12:05 am', '2025-03-04T00:05:00'],
    ['datetime', '04.03.2025', '2025-03-04T00:00:00'],
    ['checkbox', 'Yes', true],
    ['checkbox', 'nein', false],
    ['list', 'a, b c,,a', ['a', 'b c']],
    ['tags', '#bills #energy, home', ['bills', 'energy', 'home']],
    ['tags', 'tax return, Bills, bills', ['tax-return', 'Bills']],
    ['text', ' 00123 ', '00123'],
  ])('reads the %s "%s" as %j', (type, text, value) => {
    expect(parsePropertyInput(type, text, { locale })).toEqual({ value });
  });

  it.each<[PropertyType, string]>([
    ['number', 'twelve'],
    ['number', '1.2.3'],
    ['number', '1e5'],
    ['number', '-'],
    ['number', '12345678901234567890'],
    ['date', '31.02.2025'],
    ['date', '04.03.2025 or later'],
    ['datetime', '04.03.2025 25:00'],
    ['checkbox', 'maybe'],
  ])('refuses the %s "%s"', (type, text) => {
    expect(parsePropertyInput(type, text, { locale })).toBeNull();
  });

  it('reads every number as Intl formats it', () => {
    fc.assert(
      fc.property(fc.integer(), (thousandths) => {
        const value = thousandths / 1000;
        expect(parsePropertyInput('number', value.toLocaleString(locale), { locale })).toEqual({
          value,
        });
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

test.each([
  ['de-DE', 1234],
  ['en-US', 1.234],
])('reads the number "1.234" under locale %s as %d', (locale, value) => {
  expect(parsePropertyInput('number', '1.234', { locale })).toEqual({ value });
});
