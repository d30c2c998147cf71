import { findTextBounds } from '../../../test/fixtures/createPageFixture';
import {
  createEpcPayload,
  createRecognitionFixture,
  IBAN,
  QR_BOUNDS,
  SPACED_IBAN,
} from '../../../test/redaction/createRecognitionFixture';
import { redactDocument } from './redactDocument';

const CODE_PAGE = createRecognitionFixture(
  [],
  createEpcPayload({ payee: 'JUERGEN GROSS', amount: '1234.5', message: 'Visit 2025-03-04' }),
);

function readPaymentCode(hiddenText: string) {
  const recognition = createRecognitionFixture([hiddenText]);
  const { paymentCodes } = redactDocument([
    { recognition, redactionRects: [findTextBounds(recognition, hiddenText)] },
    { recognition: CODE_PAGE, redactionRects: [] },
  ]);
  return paymentCodes[0].paymentCode;
}

describe('redactDocument', () => {
  it.each([
    ['iban', SPACED_IBAN],
    ['iban', `IBAN:${IBAN}`],
    ['iban', '0532'],
    ['iban', 'DE89370400440582013000'],
    ['payee', 'Jürgen Groß'],
    ['payee', 'Herr Groß,'],
    ['amount', '1.234,50 €'],
    ['amount', "CHF 1'234.50"],
    ['message', '4 March 2025'],
  ])(
    'clears only the %s of a payment code when "%s" is redacted on another page',
    (key, hiddenText) => {
      expect(readPaymentCode(hiddenText)).toEqual({
        payee: 'JUERGEN GROSS',
        iban: IBAN,
        amount: 1234.5,
        currency: 'EUR',
        reference: null,
        message: 'Visit 2025-03-04',
        [key]: null,
      });
    },
  );

  it('omits a payment code that a redaction touches', () => {
    const redactionRects = [{ ...QR_BOUNDS, width: 0.01 }];
    expect(redactDocument([{ recognition: CODE_PAGE, redactionRects }]).paymentCodes).toEqual([]);
  });
});
