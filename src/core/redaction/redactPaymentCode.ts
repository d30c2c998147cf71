import type { PaymentCode } from '../model/paymentCode';
import { foldToAlphanumeric } from '../text/foldText';

const MIN_MATCH_LENGTH = 3;

function revealsHiddenText(value: string, hiddenTexts: string[]): boolean {
  const foldedValue = foldToAlphanumeric(value);
  return hiddenTexts
    .map(foldToAlphanumeric)
    .some(
      (hidden) =>
        hidden.length >= MIN_MATCH_LENGTH &&
        (foldedValue.includes(hidden) || hidden.includes(foldedValue)),
    );
}

/** Removes the values of `paymentCode` that were redacted where the document prints them. */
export function redactPaymentCode(paymentCode: PaymentCode, hiddenTexts: string[]): PaymentCode {
  const redactValue = (value: string | null): string | null =>
    value !== null && revealsHiddenText(value, hiddenTexts) ? null : value;
  const { payee, iban, amount, currency, reference, message } = paymentCode;
  return {
    payee: redactValue(payee),
    iban: redactValue(iban),
    amount: amount !== null && revealsHiddenText(amount.toFixed(2), hiddenTexts) ? null : amount,
    currency,
    reference: redactValue(reference),
    message: redactValue(message),
  };
}
