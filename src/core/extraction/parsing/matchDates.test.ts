import fc from 'fast-check';
import { getLocaleDateOrder } from './dateOrder';
import { matchDates } from './matchDates';

function listDates(text: string, locale = 'en-GB') {
  return matchDates(text, getLocaleDateOrder(locale)).map(({ value }) => value);
}

describe('matchDates', () => {
  it.each([
    '04.03.2025',
    '4. 3. 25',
    '2025-03-04',
    '2025-03-04T10:30:00',
    '2025/3/4',
    '04/03/2025',
    '04-MAR-25',
    '04MAR2025',
    '4. März 2025',
    '4. Maerz 2025',
    '4th of March, 2025',
    'March 4th, 2025',
    'Mar. 4, 2025',
    '4 de marzo del 2025',
    'Datum04.03.2025',
    'O4.O3.2O25',
    '04.03.25 17:42',
  ])('reads "%s" as 2025-03-04', (text) => {
    expect(listDates(text)).toEqual(['2025-03-04']);
  });

  it.each([
    '31.02.2025',
    '29.02.2025',
    '13/13/2025',
    '192.168.10.12',
    '1.2.3',
    '1.234,56',
    'March 2025',
    '4 March 10:30',
    '01.23.45.67.89',
    '01.02.03.04.05',
  ])('finds no date in "%s"', (text) => {
    expect(listDates(text)).toEqual([]);
  });

  it('reads a dotted date day first under locale en-US', () => {
    expect(listDates('04.03.2025', 'en-US')).toEqual(['2025-03-04']);
  });

  it('finds both dates of a range', () => {
    expect(listDates('01.01.2024-31.12.2024')).toEqual(['2024-01-01', '2024-12-31']);
  });

  it('reads every date as Intl formats it in the six languages', () => {
    fc.assert(
      fc.property(
        fc.date({ min: new Date('1970-01-01'), max: new Date('2059-12-31'), noInvalidDate: true }),
        fc.constantFrom('en-US', 'en-GB', 'de-DE', 'de-AT', 'fr-FR', 'nl-NL', 'es-ES', 'it-IT'),
        fc.constantFrom('short', 'medium', 'long', 'full'),
        (date, locale, dateStyle) => {
          const text = date.toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });
          expect(listDates(text, locale)).toEqual([date.toISOString().slice(0, 10)]);
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});
