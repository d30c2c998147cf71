import fc from 'fast-check';
import { applyPropertyInput, formatPropertyInput } from './propertyInput';

describe('formatPropertyInput', () => {
  it.each([
    ['de-DE', 'date', '2025-03-04', '04.03.2025'],
    ['de-CH', 'datetime', '2025-03-04T10:30:00', '04.03.2025 10:30'],
    ['en-US', 'date', '2025-03-04', '2025-03-04'],
    ['de-DE', 'date', '2025-02-30', '2025-02-30'],
  ] as const)('in %s writes the %s %s as %s', (locale, type, value, expected) => {
    expect(formatPropertyInput({ type, value }, locale)).toBe(expected);
  });
});

describe('applyPropertyInput', () => {
  it.each(['04.03.2025', '4.3.25', '4. März 2025', '2025-03-04'])(
    'parses "%s" in de-DE as an ISO date',
    (text) => {
      expect(applyPropertyInput({ type: 'date', value: null }, text, 'de-DE')).toEqual({
        value: '2025-03-04',
      });
    },
  );

  it.each(['de-DE', 'en-US', 'nl-NL', 'hu-HU', 'ko-KR', 'th-TH'])(
    'parses the text that formatPropertyInput gives for a date in %s',
    (locale) => {
      const dates = fc.date({
        min: new Date('1950-01-01'),
        max: new Date('2090-01-01'),
        noInvalidDate: true,
      });
      fc.assert(
        fc.property(dates, (date) => {
          const property = { type: 'date', value: date.toISOString().slice(0, 10) } as const;
          expect(
            applyPropertyInput(property, formatPropertyInput(property, locale), locale),
          ).toEqual({ value: property.value });
        }),
        { seed: 1 },
      );
    },
  );

  it.each(['en-US', 'de-DE', 'fr-CH'])(
    'parses the text that formatPropertyInput gives for a number in %s',
    (locale) => {
      fc.assert(
        fc.property(fc.integer({ min: -1e9, max: 1e9 }), (cents) => {
          const property = { type: 'number', value: cents / 100 } as const;
          expect(
            applyPropertyInput(property, formatPropertyInput(property, locale), locale),
          ).toEqual({ value: property.value });
        }),
        { seed: 1 },
      );
    },
  );

  it.each(['nl-US', 'nl-NL', 'de-US', 'de-DE'])(
    'keeps the month in %s when the day is edited from 14 to 04',
    (locale) => {
      const property = { type: 'date', value: '2025-03-14' } as const;
      const text = formatPropertyInput(property, locale).replace('14', '04');

      expect(applyPropertyInput(property, text, locale)).toEqual({ value: '2025-03-04' });
    },
  );

  it('parses the text that formatPropertyInput gives for a datetime', () => {
    const property = { type: 'datetime', value: '2025-03-04T10:30:00' } as const;

    expect(applyPropertyInput(property, formatPropertyInput(property, 'en'), 'en')).toEqual({
      value: property.value,
    });
  });

  it('appends new tags without duplicates', () => {
    expect(applyPropertyInput({ type: 'tags', value: ['bills'] }, '#energy bills', 'en')).toEqual({
      value: ['bills', 'energy'],
    });
  });

  it('keeps a comma inside one list item', () => {
    expect(applyPropertyInput({ type: 'list', value: null }, 'Doe, Jane', 'en')).toEqual({
      value: ['Doe, Jane'],
    });
  });

  it('returns null for a tag of digits only', () => {
    expect(applyPropertyInput({ type: 'tags', value: null }, '2025', 'en')).toBeNull();
  });
});
