import { parsePaymentCode } from '../../src/core/extraction/paymentCode/parsePaymentCode';
import { parseRecognitionPages } from './recognitionInput';

const EMPTY_PAGE = { width: 1000, height: 1400, lines: [] };

function parsePayee(characterSet: number, payee: string) {
  const qrPayloads = [`BCD\n002\n${characterSet}\nSCT\n\n${payee}\nDE89370400440532013000`];
  const [{ qrCodes }] = parseRecognitionPages([{ ...EMPTY_PAGE, qrPayloads }]);
  return parsePaymentCode(qrCodes[0].bytes)?.payee;
}

describe('parseRecognitionPages', () => {
  it('splits a line into word boxes by character count', () => {
    const lines = [{ text: 'Total 9.50', x: 0.1, y: 0.2, width: 0.2, height: 0.02 }];
    expect(parseRecognitionPages([{ ...EMPTY_PAGE, lines }])[0].lines[0].words).toMatchObject([
      { text: 'Total', x: expect.closeTo(0.1), width: expect.closeTo(0.1) },
      { text: '9.50', x: expect.closeTo(0.22), width: expect.closeTo(0.08) },
    ]);
  });

  it.each([
    [1, 'Łódź Müller'],
    [2, 'Müller'],
    [3, 'Łódź'],
    [5, 'Иванов'],
  ])('encodes a payload of character set %d with the payee "%s"', (characterSet, payee) => {
    expect(parsePayee(characterSet, payee)).toBe(payee);
  });

  it('refuses a payload with a character outside its character set', () => {
    expect(() => parsePayee(2, 'Иванов')).toThrow('outside its declared character set');
  });

  it('names the invalid field', () => {
    expect(() => parseRecognitionPages([{ ...EMPTY_PAGE, width: 0 }])).toThrow('[0].width');
  });
});
