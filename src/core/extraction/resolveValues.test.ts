import {
  createDocumentFixture,
  EPC_PAYLOAD,
  extractFixtureFields,
} from '../../../test/extraction/createDocumentFixture';
import type { PropertyData, PropertyDefinition } from '../model/property';
import { parseModelSuggestion } from './languageModel/parseModelSuggestion';
import {
  resolveDocumentDate,
  resolveProperties,
  resolveTitle,
  resolveTotal,
  type ValueInputs,
} from './resolveValues';

const BILL_TEXT =
  'Kabelnetz GmbH\n\nRechnung Nr. 0071\nDatum 04.03.2025\nRouter 80,00 €\nGesamt 99,00 €';
const AMOUNT: PropertyDefinition = { key: 'amount', type: 'number', defaultValue: null };
const DATE: PropertyDefinition = { key: 'date', type: 'date', defaultValue: '2026-01-08' };

function createInputs(overrides: Partial<ValueInputs> = {}) {
  const fields = extractFixtureFields(BILL_TEXT);
  return {
    fields,
    history: null,
    modelSuggestion: null,
    edits: { properties: {} },
    title: 'Scan',
    ...overrides,
  };
}

function resolveProperty(definition: PropertyDefinition, overrides?: Partial<ValueInputs>) {
  return resolveProperties([definition], createInputs(overrides))[0];
}

function createModelInput(answer: object, definitions = [AMOUNT]) {
  const document = createDocumentFixture(BILL_TEXT);
  return {
    modelSuggestion: parseModelSuggestion(JSON.stringify(answer), document, definitions, {
      locale: 'de-DE',
    }),
  };
}

function createEditInput(properties: Record<string, PropertyData>) {
  return { edits: { properties } };
}

describe('resolveProperties', () => {
  const codeInput = { fields: extractFixtureFields(BILL_TEXT, 'de-DE', [EPC_PAYLOAD]) };

  it('fills an amount from the rules, with its currency and alternatives', () => {
    expect(resolveProperty(AMOUNT)).toMatchObject({
      value: 99,
      source: 'rules',
      isFound: true,
      currency: 'EUR',
      alternatives: [{ value: 80 }],
    });
  });

  it('prefers the model to the rules', () => {
    expect(resolveProperty(AMOUNT, createModelInput({ amount: '80,00' }))).toMatchObject({
      value: 80,
      source: 'model',
    });
  });

  it('prefers a payment code to the model', () => {
    expect(
      resolveProperty(AMOUNT, { ...codeInput, ...createModelInput({ amount: '80,00' }) }),
    ).toMatchObject({ value: 12.5, source: 'qr' });
  });

  it("prefers the user's value to a payment code", () => {
    expect(
      resolveProperty(AMOUNT, { ...codeInput, ...createEditInput({ amount: 5 }) }),
    ).toMatchObject({ value: 5, source: 'user' });
  });

  it('keeps a value empty after the user cleared it', () => {
    expect(resolveProperty(AMOUNT, createEditInput({ amount: null }))).toMatchObject({
      value: null,
      source: 'user',
    });
  });

  it("offers the rules' values only as alternatives for a key that the model left out", () => {
    expect(resolveProperty(AMOUNT, createModelInput({ title: 'Router' }))).toMatchObject({
      value: null,
      isFound: false,
      alternatives: [{ value: 99 }, { value: 80 }],
    });
  });

  it('uses the rules for a key that the model was not asked for', () => {
    expect(resolveProperty(AMOUNT, createModelInput({ title: 'Router' }, []))).toMatchObject({
      value: 99,
      source: 'rules',
    });
  });

  it('treats an amount of 0 as found', () => {
    expect(
      resolveProperty(AMOUNT, { fields: extractFixtureFields('Gesamt 0,00 €') }),
    ).toMatchObject({ value: 0, isFound: true });
  });

  it('replaces the default of "date" with the document\'s date', () => {
    expect(resolveProperty(DATE).value).toBe('2025-03-04');
  });

  it('keeps the default of "created"', () => {
    expect(resolveProperty({ ...DATE, key: 'created' })).toMatchObject({
      value: '2026-01-08',
      source: 'template',
      isFound: true,
    });
  });

  it('flags the default of "date" as not found when the document has no date', () => {
    expect(resolveProperty(DATE, { fields: extractFixtureFields('Notes') })).toMatchObject({
      value: '2026-01-08',
      isFound: false,
    });
  });

  it.each(['project', 'constructor'])('flags the unknown key "%s" as not found', (key) => {
    expect(resolveProperty({ key, type: 'text', defaultValue: null })).toMatchObject({
      value: null,
      isFound: false,
    });
  });

  it('gives the key "title" the edited title', () => {
    const edits = { title: 'Internet', properties: {} };
    expect(
      resolveProperty({ key: 'title', type: 'text', defaultValue: null }, { edits }).value,
    ).toBe('Internet');
  });

  it.each<[string, PropertyDefinition['type'], PropertyData]>([
    ['amount', 'text', '99.00'],
    ['date', 'datetime', '2025-03-04T00:00:00'],
    ['vendor', 'list', ['Kabelnetz GmbH']],
    ['invoice_number', 'text', '0071'],
    ['invoice_number', 'number', null],
  ])('gives the key "%s" of type %s the value %j', (key, type, expected) => {
    expect(resolveProperty({ key, type, defaultValue: null }).value).toEqual(expected);
  });

  it.each<[PropertyData, PropertyDefinition['type'], PropertyData]>([
    ['12,50', 'number', 12.5],
    [1.234, 'text', '1.234'],
    ['04.03.2025', 'date', '2025-03-04'],
    ['2025-03-04', 'datetime', '2025-03-04T00:00:00'],
    ['2025-03-04T10:30:00', 'date', '2025-03-04'],
    ['Weber, Maria', 'list', ['Weber, Maria']],
    [['Home', 'Car'], 'text', 'Home, Car'],
    ['ja', 'checkbox', true],
    ['unknown', 'number', 'unknown'],
  ])('converts %j, typed under another template, for a %s row to %j', (value, type, expected) => {
    const definition = { key: 'extra', type, defaultValue: null };
    expect(resolveProperty(definition, createEditInput({ extra: value })).value).toEqual(expected);
  });
});

describe('resolveTitle', () => {
  it("keeps the user's title when the model's arrives", () => {
    const inputs = createInputs({
      ...createModelInput({ title: 'Router' }),
      edits: { title: 'Internet', properties: {} },
    });
    expect(resolveTitle(inputs)).toEqual({
      title: 'Internet',
      alternatives: [
        'Router',
        'Kabelnetz GmbH',
        'Rechnung Nr. 0071',
        'Kabelnetz GmbH Rechnung Nr. 0071',
      ],
    });
  });

  it('is null for a page without text', () => {
    expect(resolveTitle(createInputs({ fields: extractFixtureFields('') })).title).toBeNull();
  });
});

describe('resolveDocumentDate', () => {
  it('follows the edited date row', () => {
    const inputs = createInputs(createEditInput({ date: '2024-12-31' }));
    expect(resolveDocumentDate(resolveProperties([DATE], inputs), inputs)).toBe('2024-12-31');
  });

  it('uses the rules when the form has no date row', () => {
    expect(resolveDocumentDate([], createInputs())).toBe('2025-03-04');
  });
});

describe('resolveTotal', () => {
  it('follows the edited amount and currency rows', () => {
    const inputs = createInputs(createEditInput({ amount: 5, currency: 'chf' }));
    const properties = resolveProperties(
      [AMOUNT, { key: 'currency', type: 'text', defaultValue: null }],
      inputs,
    );
    expect(resolveTotal(properties, inputs)).toEqual({ amount: 5, currency: 'CHF' });
  });

  it('is null after the user cleared the amount', () => {
    const inputs = createInputs(createEditInput({ amount: null }));
    expect(resolveTotal(resolveProperties([AMOUNT], inputs), inputs)).toBeNull();
  });

  it('uses the rules when the form has no amount row', () => {
    expect(resolveTotal([], createInputs())).toEqual({ amount: 99, currency: 'EUR' });
  });
});
