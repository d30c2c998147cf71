import {
  createEpcPayload,
  createRecognitionFixture,
  IBAN,
  QR_BOUNDS,
  SPACED_IBAN,
} from '../../../../test/redaction/createRecognitionFixture';
import { formatPageText } from '../../ocr/pageText';
import { redactPage } from '../redactPage';
import { createSuggestionFinder, mergeSuggestions } from './findSuggestions';

function findSuggestions(hiddenTexts: string[], lines: string[], qrPayload?: string) {
  const recognition = createRecognitionFixture(lines, qrPayload);
  return createSuggestionFinder(hiddenTexts)('p', redactPage({ recognition, redactionRects: [] }));
}

describe('createSuggestionFinder', () => {
  it.each([
    [`IBAN ${SPACED_IBAN}`, `Our IBAN is ${IBAN}`, IBAN],
    [IBAN, 'Pay to DE89 3704 0044 0582 0130 00 today', 'DE89 3704 0044 0582 0130 00'],
    ['Maria Weber', 'Dear Ms Weber, thank you', 'Weber,'],
    ['Customer 40 221 907', 'Customer number 40221907', '40221907'],
    ['04.03.1985', 'Born on 4 March 1985 in Bonn', '4 March 1985'],
  ])('with "%s" hidden offers one occurrence in "%s"', (hiddenText, line, text) => {
    expect(findSuggestions([hiddenText], [line])).toMatchObject([{ isOccurrence: true, text }]);
  });

  it('offers no common word of a hidden sentence', () => {
    expect(findSuggestions(['Please transfer the total'], ['Please check the total'])).toEqual([]);
  });

  it('offers targets that remove a name across a line break, and nothing else', () => {
    const lines = ['We met Maria', 'Weber in Bonn', 'last week'];
    const [{ targets }] = findSuggestions(['Maria Weber'], lines);

    const { text } = redactPage({
      recognition: createRecognitionFixture(lines),
      redactionRects: targets.map(({ rect }) => rect),
    });

    expect(formatPageText(text)).toBe('We met\nin Bonn\nlast week');
  });

  it.each([
    [SPACED_IBAN, createEpcPayload()],
    ['7,00 €', createEpcPayload({ amount: '7' })],
    ['40 221 907', 'https://pay.example/?customer=40221907'],
  ])('with "%s" hidden offers the QR code that encodes it', (hiddenText, payload) => {
    expect(findSuggestions([hiddenText], [], payload)).toMatchObject([
      { kind: 'qrCode', targets: [{ rect: QR_BOUNDS }] },
    ]);
  });

  it('offers no QR code that lacks the hidden text', () => {
    expect(findSuggestions(['Maria Weber'], [], createEpcPayload())).toEqual([]);
  });
});

describe('mergeSuggestions', () => {
  it('makes one suggestion of two spellings of an IBAN', () => {
    const suggestions = mergeSuggestions(findSuggestions([], [IBAN, 'or', SPACED_IBAN]));
    expect(suggestions).toMatchObject([{ kind: 'iban', isOccurrence: false, targets: [{}, {}] }]);
  });
});
