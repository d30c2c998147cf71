import {
  EPC_PAYLOAD,
  extractFixtureFields,
} from '../../../../test/extraction/createDocumentFixture';
import { getValuesByKey } from '../../../../test/extraction/getValuesByKey';
import { createFilingRecord } from '../../../../test/fixtures/createFilingRecord';
import type { DraftEdits } from '../../model/draft';
import type { Filing } from '../../model/filing';
import type { PropertyDefinition } from '../../model/property';
import type { DocumentFields } from '../documentFields';
import { resolveProperties, resolveTitle } from '../resolveValues';
import { describeSender } from './describeSender';
import { findSenderHistory } from './findSenderHistory';

const DEFINITIONS: PropertyDefinition[] = [
  { key: 'payee', type: 'text', defaultValue: null },
  { key: 'amount', type: 'number', defaultValue: null },
  { key: 'reminder', type: 'date', defaultValue: null },
  { key: 'category', type: 'text', defaultValue: null },
  { key: 'status', type: 'text', defaultValue: 'open' },
  { key: 'tags', type: 'tags', defaultValue: ['bills'] },
];

const MARCH_BILL = extractFixtureFields(
  'Stadtwerke Münchberg GmbH\n\nStromrechnung März\nRechnungsnummer R-17\nDatum 04.03.2025\nGesamt 84,20 €',
);
const JANUARY_TEXT =
  'STADTWERKE MÜNCHBERG\n\nStromrechnung Januar\nRechnungsnummer R-93\nDatum 05.01.2026\nGesamt 91,00 €';
const JANUARY_BILL = extractFixtureFields(JANUARY_TEXT);

function resolveForm(fields: DocumentFields, filings: Filing[], edits: Partial<DraftEdits> = {}) {
  const history = findSenderHistory(fields, filings);
  const inputs = { fields, history, modelSuggestion: null, edits: { properties: {}, ...edits } };
  const title = resolveTitle(inputs).title ?? 'Scan';
  const properties = resolveProperties(DEFINITIONS, { ...inputs, title });
  return {
    title,
    properties,
    values: getValuesByKey(properties),
  };
}

function createFiling(
  fields: DocumentFields,
  edits: Partial<DraftEdits> = {},
  earlierFilings: Filing[] = [],
): Filing {
  const { title, properties } = resolveForm(fields, earlierFilings, edits);
  return createFilingRecord({
    title,
    savedAt: '2025-03-05T10:00:00Z',
    documentDate: fields.date[0]?.value ?? '2025-03-05',
    attachmentPath: 'Attachments/2025/Bill.pdf',
    notePath: 'Bills/Bill.md',
    templatePath: 'Templates/Bill.md',
    properties,
    sender: describeSender({
      fields,
      title,
      properties,
      isPdfDirectoryChosen: true,
      isNoteDirectoryChosen: true,
    }),
  });
}

describe('sender matching', () => {
  function isMatched(previousText: string, text: string) {
    return (
      findSenderHistory(extractFixtureFields(text), [
        createFiling(extractFixtureFields(previousText)),
      ]) !== null
    );
  }

  it.each([
    'USt-IdNr.: DE 123 456 789',
    'Gläubiger-ID DE98ZZZ09999999999',
    'Steuernummer 201/113/40209',
    'VAT No. GB123456789',
  ])('matches a renamed company by "%s"', (line) => {
    expect(isMatched(`Alpha GmbH\n${line}`, `Beta AG\n${line}`)).toBe(true);
  });

  it.each([
    'IBAN DE89 3704 0044 0532 0130 00',
    'Ihre USt-IdNr.: DE123456789',
    'Kundennummer 123456789',
  ])('does not match two companies by "%s"', (line) => {
    expect(isMatched(`Alpha GmbH\n${line}`, `Beta AG\n${line}`)).toBe(false);
  });

  it('does not match two companies that share only one of their tax numbers', () => {
    expect(
      isMatched(
        'Alpha GmbH\nVAT DE111111111\nVAT DE999999999',
        'Beta AG\nVAT DE222222222\nVAT DE999999999',
      ),
    ).toBe(false);
  });

  it('does not match two documents without a sender', () => {
    expect(isMatched('Shopping List', 'Shopping List')).toBe(false);
  });

  it('uses the Filing that was saved last', () => {
    const filing = createFiling(MARCH_BILL);
    const laterFiling = { ...filing, savedAt: '2025-06-01T10:00:00Z', templatePath: null };
    expect(findSenderHistory(JANUARY_BILL, [filing, laterFiling, filing])?.templatePath).toBeNull();
  });
});

describe("a known sender's next document", () => {
  function resolveNextForm(edits: Partial<DraftEdits>, fields = JANUARY_BILL) {
    return resolveForm(fields, [createFiling(MARCH_BILL, edits)]);
  }

  it('gets the template and the directories, with the year of its own date', () => {
    expect(findSenderHistory(JANUARY_BILL, [createFiling(MARCH_BILL)])).toMatchObject({
      templatePath: 'Templates/Bill.md',
      pdfDirectory: 'Attachments/2026',
      noteDirectory: 'Bills',
    });
  });

  it('gets the chosen tags and category', () => {
    const { values } = resolveNextForm({
      properties: { tags: ['energy', 'tax/2025'], category: 'Home' },
    });
    expect(values).toMatchObject({ tags: ['energy', 'tax/2026'], category: 'Home' });
  });

  it('gets no earlier date, amount or status', () => {
    const { values } = resolveNextForm({
      properties: { amount: 5, reminder: '2025-03-10', status: 'paid' },
    });
    expect(values).toMatchObject({ amount: 91, reminder: null, status: 'open' });
  });

  it("gets the user's spelling of the company instead of a payment code's payee", () => {
    const fields = extractFixtureFields('', 'de-DE', [EPC_PAYLOAD]);
    const { properties } = resolveNextForm({ properties: { payee: 'Stadtwerke' } }, fields);
    expect(properties[0]).toMatchObject({ value: 'Stadtwerke', source: 'history' });
  });

  it('passes the choices on when it is saved without an edit', () => {
    const properties = { payee: 'Stadtwerke', tags: ['energy'] };
    const secondFiling = createFiling(JANUARY_BILL, {}, [createFiling(MARCH_BILL, { properties })]);
    expect(resolveForm(MARCH_BILL, [secondFiling]).values).toMatchObject(properties);
  });

  it.each([
    ['Stadtwerke Münchberg GmbH', 'STADTWERKE MÜNCHBERG'],
    ['Stromrechnung März', 'Stromrechnung Januar'],
    [
      'Stadtwerke Münchberg GmbH Stromrechnung März',
      'Stadtwerke Münchberg GmbH Stromrechnung Januar',
    ],
    ['Strom', 'Strom'],
    ['Strom März 2025', 'Strom Januar 2026'],
    ['Strom R-17 vom 04.03.2025', 'Strom R-93 vom 05.01.2026'],
    ['Strom 84,20 €', 'Strom 91,00 €'],
  ])('after the title "%s" gets the title "%s"', (title, expected) => {
    expect(resolveNextForm({ title }).title).toBe(expected);
  });
});
