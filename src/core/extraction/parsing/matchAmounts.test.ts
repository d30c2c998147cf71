import fc from 'fast-check';
import { matchAmounts } from './matchAmounts';

function listAmounts(text: string) {
  return matchAmounts(text).map(({ value }) => value);
}

describe('matchAmounts', () => {
  it.each([
    ['1.234,56', 1234.56],
    ['1,234.56', 1234.56],
    ["CHF 1'234.56", 1234.56],
    ['1 234,56 €', 1234.56],
    ['₹1,23,456.00', 123456],
    ['1.234 €', 1234],
    ['$1,234', 1234],
    ['12,– €', 12],
    ['Fr. 12.-', 12],
    ['12€50', 12.5],
    ['EUR12.5', 12.5],
    ['$.99', 0.99],
    ['20 Euro', 20],
    ['-12,50', -12.5],
    ['12,50-', -12.5],
    ['-$12.50', -12.5],
    ['Total - 12.50', 12.5],
    ['-0,00', 0],
    ['12, 50 €', 12.5],
    ['2 € 12,50', 12.5],
    ['12,50 € 19', 12.5],
    ['Total.......12.50', 12.5],
  ])('reads "%s" as %d', (text, expected) => {
    expect(listAmounts(text)).toEqual([expected]);
  });

  it.each([
    '04.03.2025',
    '04.03.25',
    '19,00 %',
    '10:30',
    '1234',
    'FORM 12',
    '$ 35a EStG',
    '0,345 €',
    'try 3 times',
    'Mo.-Fr. 8-18 Uhr',
    '5 Mio. €',
  ])('finds no amount in "%s"', (text) => {
    expect(listAmounts(text)).toEqual([]);
  });

  it('reads every amount as Intl formats it', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -999_999_999, max: 999_999_999 }),
        fc.constantFrom(
          'en-US',
          'en-IN',
          'de-DE',
          'de-AT',
          'de-CH',
          'fr-FR',
          'nl-NL',
          'es-ES',
          'it-IT',
        ),
        fc.constantFrom('EUR', 'USD', 'GBP', 'CHF'),
        (cents, locale, currency) => {
          const text = (cents / 100).toLocaleString(locale, { style: 'currency', currency });
          expect(listAmounts(text)).toEqual([cents / 100]);
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});
