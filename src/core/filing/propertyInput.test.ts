import fc from 'fast-check';
import { applyPropertyInput, formatPropertyInput } from './propertyInput';

describe('applyPropertyInput', () => {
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
