import fc from 'fast-check';
import { parsePaymentCode } from './parsePaymentCode';

const IBAN = 'DE89370400440532013000';
const EPC_LINES = {
  1: 'BCD',
  2: '002',
  3: '1',
  4: 'SCT',
  6: 'Müller GmbH',
  7: IBAN,
  8: 'EUR12.50',
};
const SWISS_LINES = {
  1: 'SPC',
  2: '0200',
  3: '1',
  4: 'CH9300762011623852957',
  5: 'S',
  6: 'Gärtnerei Aebi',
  19: '1949.75',
  20: 'CHF',
  22: 'Debtor',
  28: 'SCOR',
  29: 'RF712348231',
  30: 'Auftrag 7',
  31: 'EPD',
};

function createPayload(linesByNumber: Record<number, string>, separator = '\n') {
  const lineCount = Math.max(...Object.keys(linesByNumber).map(Number));
  return Array.from({ length: lineCount }, (_, index) => linesByNumber[index + 1] ?? '').join(
    separator,
  );
}

function parsePayload(payload: string, encoding: BufferEncoding = 'utf8') {
  return parsePaymentCode([...Buffer.from(payload, encoding)]);
}

describe('EPC code', () => {
  it.each(['\n', '\r\n'])('gives its values with the line ending %j', (separator) => {
    expect(parsePayload(createPayload({ ...EPC_LINES, 11: 'Rechnung 7' }, separator))).toEqual({
      payee: 'Müller GmbH',
      iban: IBAN,
      amount: 12.5,
      currency: 'EUR',
      reference: null,
      message: 'Rechnung 7',
    });
  });

  it('has no amount when it ends after the IBAN', () => {
    expect(parsePayload(`BCD\n001\n1\nSCT\nCOBADEFFXXX\nVerein\n${IBAN}`)).toMatchObject({
      payee: 'Verein',
      amount: null,
    });
  });

  it.each([
    ['2', '\xfc', 'ü'],
    ['3', '\xa3', 'Ł'],
    ['4', '\xe0', 'ā'],
    ['5', '\xb6', 'Ж'],
    ['6', '\xd9', 'Ω'],
    ['7', '\xaf', 'Ŋ'],
    ['8', '\xa4', '€'],
  ])('decodes character set %s', (characterSet, byte, payee) => {
    expect(
      parsePayload(createPayload({ ...EPC_LINES, 3: characterSet, 6: byte }), 'latin1')?.payee,
    ).toBe(payee);
  });

  it.each<Record<number, string>>([
    { 1: 'ABC' },
    { 2: '003' },
    { 3: '9' },
    { 4: 'XYZ' },
    { 6: '' },
    { 7: '12345' },
    { 8: 'EUR-5' },
    { 8: 'EUR1e3' },
  ])('is ignored with the line %j', (invalidLine) => {
    expect(parsePayload(createPayload({ ...EPC_LINES, ...invalidLine }))).toBeNull();
  });

  it('is ignored when its bytes are not in the declared character set', () => {
    expect(parsePayload(createPayload(EPC_LINES), 'latin1')).toBeNull();
  });

  it('returns any payee and amount unchanged', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^[A-Za-zÀ-žА-я][A-Za-zÀ-žА-я &.-]{0,60}\.$/),
        fc.integer({ min: 1 }),
        (payee, cents) => {
          const payload = createPayload({ ...EPC_LINES, 6: payee, 8: `EUR${cents / 100}` });
          expect(parsePayload(payload)).toMatchObject({ payee, amount: cents / 100 });
        },
      ),
      { seed: 1 },
    );
  });

  it('is ignored when arbitrary bytes follow its header', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 300, size: 'max' }), (bytes) => {
        expect(parsePaymentCode([...Buffer.from('BCD\n002\n2\nSCT\n'), ...bytes])).toBeNull();
      }),
      { seed: 1 },
    );
  });
});

describe('Swiss QR-bill', () => {
  it("gives the creditor's values", () => {
    expect(parsePayload(createPayload(SWISS_LINES, '\r\n'))).toEqual({
      payee: 'Gärtnerei Aebi',
      iban: 'CH9300762011623852957',
      amount: 1949.75,
      currency: 'CHF',
      reference: 'RF712348231',
      message: 'Auftrag 7',
    });
  });

  it.each([
    ['', null],
    ['0.00', 0],
  ])('reads the amount "%s" as %j', (amountText, amount) => {
    expect(parsePayload(createPayload({ ...SWISS_LINES, 19: amountText }))?.amount).toBe(amount);
  });

  it.each<Record<number, string>>([{ 2: '0100' }, { 19: '12,50' }, { 20: 'USD' }, { 31: '' }])(
    'is ignored with the line %j',
    (invalidLine) => {
      expect(parsePayload(createPayload({ ...SWISS_LINES, ...invalidLine }))).toBeNull();
    },
  );
});
