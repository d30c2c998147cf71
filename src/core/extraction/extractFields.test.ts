import fc from 'fast-check';
import { BILL_SAMPLES } from '../../../test/extraction/billSamples';
import {
  createDocumentFixture,
  EPC_PAYLOAD,
  extractFixtureFields,
} from '../../../test/extraction/createDocumentFixture';
import { LETTER_SAMPLES } from '../../../test/extraction/letterSamples';
import { RECEIPT_SAMPLES } from '../../../test/extraction/receiptSamples';
import type { RedactedDocument } from '../model/recognition';
import type { FieldName } from './documentFields';
import { extractFields } from './extractFields';

function listValues(text: string, fieldName: FieldName, locale?: string) {
  return extractFixtureFields(text, locale)[fieldName].map(({ value }) => value);
}

describe.each([...RECEIPT_SAMPLES, ...BILL_SAMPLES, ...LETTER_SAMPLES])(
  '$name',
  ({ text, expected }) => {
    function extractBestValues(document: RedactedDocument, locale = 'de-DE') {
      const fields = extractFields(document, { locale });
      const fieldNames = Object.keys(expected) as FieldName[];
      return Object.fromEntries(fieldNames.map((name) => [name, fields[name][0]?.value ?? null]));
    }

    it.each(['de-DE', 'en-US'])('gives the expected values under locale %s', (locale) => {
      expect(extractBestValues(createDocumentFixture(text), locale)).toEqual(expected);
    });

    it('gives the same values when every word is a line of its own, in reverse order', () => {
      const document = createDocumentFixture(text);
      const [{ lines }] = document.pages;
      const wordLines = lines
        .splice(1)
        .flatMap(({ words }) => words.map((word) => ({ words: [word] })));
      lines.push(...wordLines.reverse());
      expect(extractBestValues(document)).toEqual(expected);
    });
  },
);

describe('date', () => {
  it('is the first date when none has a label', () => {
    expect(listValues('We met on 04.03.2025\nand again on 2024-01-02.', 'date')).toEqual([
      '2025-03-04',
      '2024-01-02',
    ]);
  });

  it.each([
    ['en-US', '2014-07-10'],
    ['en-GB', '2014-10-07'],
  ])('reads 7/10/14 under locale %s as %s', (locale, expected) => {
    expect(listValues('7/10/14', 'date', locale)).toEqual([expected]);
  });

  it('takes the day and month order from another date before the locale', () => {
    expect(listValues('7/10/14\n25/10/14', 'date', 'en-US')[0]).toBe('2014-10-07');
  });

  it('ignores the heading of a column of dates', () => {
    expect(listValues('04.03.2025\n\n\n\nDatum\n01.02.2025\n02.02.2025', 'date')[0]).toBe(
      '2025-03-04',
    );
  });

  it('reads eight digits as a date only with a date label', () => {
    expect(listValues('Customer 20240117\nDate: 20250304', 'date')).toEqual(['2025-03-04']);
  });

  it('ignores a sort code', () => {
    expect(listValues('Sort code 20-10-25', 'date')).toEqual([]);
  });
});

describe('totalAmount', () => {
  it('is the largest amount adjacent to a currency when none has a label', () => {
    expect(listValues('Lamp € 12,50\nDesk 340,00 €\nModel 9.999,00', 'totalAmount')).toEqual([
      340, 12.5,
    ]);
  });

  it('ranks a labelled amount above a larger one', () => {
    expect(listValues('Insured up to 5.000,00 €\nGesamt 12,50 €', 'totalAmount')).toEqual([
      12.5, 5000,
    ]);
  });

  it('does not take the word "amount" in a sentence as a label', () => {
    expect(
      listValues('The amount of your deductible is 150 €.\nRepair 1.200 €', 'totalAmount')[0],
    ).toBe(1200);
  });

  it('is the total before a gift card is deducted', () => {
    expect(
      listValues(
        'Total 50.00\nGift card 20.00\nBalance due 30.00\nCash 40.00\nChange 10.00',
        'totalAmount',
      )[0],
    ).toBe(50);
  });

  it('is the total before an early-payment discount', () => {
    expect(
      listValues('Gesamtbetrag 119,00\n2 % Skonto 2,38\nZahlbetrag 116,62', 'totalAmount')[0],
    ).toBe(119);
  });

  it('has the region of the printed number', () => {
    const [{ region }] = extractFixtureFields('Cover\f\nTotal     12.50').totalAmount;
    expect(region).toEqual({
      pageIndex: 1,
      bounds: {
        x: expect.closeTo(0.1),
        y: expect.closeTo(0.02),
        width: expect.closeTo(0.05),
        height: expect.closeTo(0.012),
      },
    });
  });
});

describe('currency', () => {
  it.each([
    ['en-CA', 'CAD'],
    ['de-DE', 'USD'],
  ])('reads "$" under locale %s as %s', (locale, expected) => {
    expect(listValues('Total $12.50', 'currency', locale)).toEqual([expected]);
  });

  it('reads "$" as the dollar currency that the page names', () => {
    expect(listValues('Total $12.50\nAll prices are in AUD', 'currency', 'en-US')[0]).toBe('AUD');
  });
});

describe('title', () => {
  it('skips a first line of more than 80 characters', () => {
    expect(listValues(`${'a'.repeat(81)}\n${'b'.repeat(80)}`, 'title')).toEqual(['b'.repeat(80)]);
  });

  it('offers the subject, and the company with the subject, after the first line', () => {
    expect(listValues('Northfield Energy Ltd\n\nElectricity bill March', 'title')).toEqual([
      'Northfield Energy Ltd',
      'Electricity bill March',
      'Northfield Energy Ltd Electricity bill March',
    ]);
  });
});

describe('companyName', () => {
  it.each([
    ['Northfield          Amount due $84.20', 'Northfield'],
    ['Dupont SAS au capital de 10 000 €', 'Dupont SAS'],
    ['Baker, Stone & Webb LLP', 'Baker, Stone & Webb LLP'],
    ['SARL Dupont', 'SARL Dupont'],
    ['Malerbetrieb Kurz Hauptstraße 1 12345 Ort', 'Malerbetrieb Kurz'],
    ['Status: Open\nPine Works\n12 Oak Street', 'Pine Works'],
    ['Buyer details      Seller details\nAcme Inc           Pine Works', 'Pine Works'],
    ['Acme, Inc., 12 Main Street', 'Acme, Inc.'],
  ])('is read from %j as "%s"', (text, expected) => {
    expect(listValues(text, 'companyName')[0]).toBe(expected);
  });

  it('is not the first article of a receipt', () => {
    expect(listValues('Coffee      3.50\nTotal       3.50', 'companyName')).toEqual([]);
  });

  it('returns no part of a date with a comma', () => {
    expect(listValues('24 October, 2007\nTotal       3.50', 'companyName')).toEqual([]);
  });
});

describe('invoiceNumber', () => {
  it.each([
    ['Invoice 42', '42'],
    ['Invoice No.: 2025 0042', '2025 0042'],
    ['Rechnung Nr. RE 2025-17', 'RE 2025-17'],
    ['Rechnungsnummer: 2025.12', '2025.12'],
  ])('is read from "%s" as "%s"', (text, expected) => {
    expect(listValues(text, 'invoiceNumber')).toEqual([expected]);
  });

  it.each([
    'Jahresabrechnung 2024',
    'Invoice 1 of 2',
    'Invoice 04.03.2025',
    'INVOICE\nNo. 76, High Street',
    'INVOICE\nCustomer No. 7',
  ])('is not found in %j', (text) => {
    expect(listValues(text, 'invoiceNumber')).toEqual([]);
  });
});

describe('iban', () => {
  it('repairs the letter O in a number', () => {
    expect(listValues('IBAN DE89 37O4 0044 O532 0130 00', 'iban')).toEqual([
      'DE89370400440532013000',
    ]);
  });

  it('is not found when the checksum is wrong', () => {
    expect(listValues('IBAN DE89 3704 0044 0532 0180 00', 'iban')).toEqual([]);
  });
});

describe('extractFields', () => {
  it('ranks the amount of a payment code above the printed one', () => {
    expect(
      extractFixtureFields('Gesamt 99,00 €', 'de-DE', [EPC_PAYLOAD]).totalAmount,
    ).toMatchObject([
      { value: 12.5, source: 'qr' },
      { value: 99, source: 'rules' },
    ]);
  });

  it('finds a date and a total that are only on page 100 of 200', () => {
    const text = `${'Terms\f'.repeat(99)}Datum 04.03.2025\nSumme 12,50${'\fTerms'.repeat(100)}`;
    expect(extractFixtureFields(text)).toMatchObject({
      date: [{ value: '2025-03-04', region: { pageIndex: 99 } }],
      totalAmount: [{ value: 12.5, region: { pageIndex: 99 } }],
    });
  });

  it('finds nothing in a document without pages', () => {
    expect(extractFields({ pages: [], paymentCodes: [] }, { locale: 'en' })).toMatchObject({
      title: [],
      date: [],
      companyName: [],
    });
  });

  it('gives every candidate a region with an area, for any mixture of words', () => {
    const words = [...RECEIPT_SAMPLES, ...BILL_SAMPLES, ...LETTER_SAMPLES].flatMap(({ text }) =>
      text.trim().split(/\s+/),
    );
    const wordArbitrary = fc.oneof(
      fc.constantFrom(...words),
      fc.constantFrom('\n', '   ', ':'),
      fc.string({ unit: 'grapheme', maxLength: 3 }),
    );
    fc.assert(
      fc.property(fc.array(wordArbitrary, { maxLength: 80, size: 'max' }), (pageWords) => {
        const { date, totalAmount, companyName, invoiceNumber, subject } = extractFixtureFields(
          pageWords.join(' '),
        );
        for (const { region } of [
          ...date,
          ...totalAmount,
          ...companyName,
          ...invoiceNumber,
          ...subject,
        ]) {
          expect(region?.bounds.width).toBeGreaterThan(0);
        }
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
