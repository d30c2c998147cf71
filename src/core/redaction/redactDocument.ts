import { parsePaymentCode } from '../extraction/paymentCode/parsePaymentCode';
import type { PaymentCode } from '../model/paymentCode';
import type { RedactedDocument } from '../model/recognition';
import { createLeakDetector, type LeakDetector } from './matching/leakDetector';
import { redactPage, type PageRedactionInput } from './redactPage';

function redactPaymentCode(paymentCode: PaymentCode, isLeak: LeakDetector): PaymentCode {
  const { payee, iban, amount, currency, reference, message } = paymentCode;
  return {
    payee: isLeak(payee) ? null : payee,
    iban: isLeak(iban) ? null : iban,
    amount: isLeak(amount) ? null : amount,
    currency,
    reference: isLeak(reference) ? null : reference,
    message: isLeak(message) ? null : message,
  };
}

/** A payment code that stays visible supplies no value that is redacted on any page. */
export function redactDocument(pages: PageRedactionInput[]): RedactedDocument {
  const redactedPages = pages.map(redactPage);
  const isLeak = createLeakDetector([
    ...redactedPages.flatMap(({ hiddenTexts }) => hiddenTexts),
    ...pages.flatMap(({ recordedHiddenTexts = [] }) => recordedHiddenTexts),
  ]);
  const paymentCodes = redactedPages.flatMap(({ visibleQrCodes }, pageIndex) =>
    visibleQrCodes.flatMap(({ bytes, bounds }) => {
      const paymentCode = parsePaymentCode(bytes);
      if (!paymentCode) return [];
      return { paymentCode: redactPaymentCode(paymentCode, isLeak), region: { pageIndex, bounds } };
    }),
  );
  return { pages: redactedPages.map(({ text }) => text), paymentCodes };
}
