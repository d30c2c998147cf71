import fc from 'fast-check';
import { createDocumentFixture } from '../../../../test/extraction/createDocumentFixture';
import type { PropertyData, PropertyType } from '../../model/property';
import { parseModelSuggestion } from './parseModelSuggestion';

const DOCUMENT = createDocumentFixture(`Kabelnetz Süd GmbH
Rechnung RE-1234 vom 4. März 2025
Verbrauch 312 kWh
Gesamt 1.234,56 €
IBAN DE89 3704 0044 0532 0130 00`);

function parseAnswer(answer: string | null, key = 'amount', type: PropertyType = 'number') {
  return parseModelSuggestion(answer, DOCUMENT, [{ key, type, defaultValue: null }], {
    locale: 'en-US',
  });
}

function listValues(key: string, type: PropertyType, value: unknown) {
  const suggestion = parseAnswer(JSON.stringify({ title: 'Rechnung', [key]: value }), key, type);
  return suggestion?.candidatesByKey.get(key)?.map((candidate) => candidate.value);
}

describe('parseModelSuggestion', () => {
  it.each<[string, PropertyType, unknown, PropertyData]>([
    ['amount', 'number', '1.234,56', 1234.56],
    ['amount', 'number', 1234.56, 1234.56],
    ['amount', 'number', 'EUR 1,234.56', 1234.56],
    ['usage', 'number', '312', 312],
    ['usage', 'number', '312 kWh', 312],
    ['date', 'date', '2025-03-04', '2025-03-04'],
    ['date', 'date', '4. März 2025', '2025-03-04'],
    ['currency', 'text', '€', 'EUR'],
    ['payee', 'text', 'Kabelnetz Süd', 'Kabelnetz Süd'],
    ['invoice_no', 'text', 'RE-1234', 'RE-1234'],
    ['iban', 'text', 'DE89 3704 0044 0532 0130 00', 'DE89370400440532013000'],
    ['category', 'text', 'Internet', 'Internet'],
    ['tags', 'tags', ['bills', '#home'], ['bills', 'home']],
  ])('accepts the key "%s" of type %s with the answer %j', (key, type, answer, expected) => {
    expect(listValues(key, type, answer)).toEqual([expected]);
  });

  it.each<[string, PropertyType, unknown]>([
    ['amount', 'number', '234,56'],
    ['amount', 'number', '2025'],
    ['amount', 'number', { value: 1 }],
    ['amount', 'number', null],
    ['date', 'date', '2025-04-03'],
    ['currency', 'text', 'USD'],
    ['payee', 'text', 'Acme Inc.'],
    ['invoice_no', 'text', 'RE-123'],
    ['iban', 'text', 'DE02120300000000202051'],
    ['iban', 'text', 'DE89 3704'],
    ['contract', 'text', 'Contract V-998'],
    ['category', 'text', 'N/A'],
  ])('drops the key "%s" of type %s with the answer %j', (key, type, answer) => {
    expect(listValues(key, type, answer)).toEqual([]);
  });

  it('gives an accepted value the region where it is printed', () => {
    const candidates = parseAnswer('{"amount":"1234.56"}')?.candidatesByKey.get('amount');
    expect(candidates?.[0].region?.bounds).toMatchObject({
      x: expect.closeTo(0.07),
      y: expect.closeTo(0.06),
    });
  });

  it('reads an object inside a code fence', () => {
    expect(parseAnswer('Here it is:\n```json\n{"title": "Rechnung März 2025"}\n```')?.title).toBe(
      'Rechnung März 2025',
    );
  });

  it('drops a title with a number that is not on the page', () => {
    expect(parseAnswer('{"title": "Rechnung 2019"}')?.title).toBeNull();
  });

  it.each([
    null,
    '',
    'Sorry, I cannot help.',
    '{"amount": "12',
    '[1, 2]',
    '{amount: 1}',
    '{"error": "refused"}',
  ])('returns null for the answer %j', (answer) => {
    expect(parseAnswer(answer)).toBeNull();
  });

  it('accepts no amount but the printed one from any JSON value', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (value) => {
        expect([[], [1234.56]]).toContainEqual(listValues('amount', 'number', value));
      }),
      { seed: 1 },
    );
  });
});
