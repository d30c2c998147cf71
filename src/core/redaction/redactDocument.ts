import { parsePaymentCode } from '../extraction/paymentCode/parsePaymentCode';
import type { RedactedDocument } from '../model/recognition';
import { redactPage, type PageRedactionInput } from './redactPage';
import { redactPaymentCode } from './redactPaymentCode';

export function redactDocument(pages: PageRedactionInput[]): RedactedDocument {
  const redactedPages = pages.map(redactPage);
  const hiddenTexts = redactedPages.flatMap((page) => page.hiddenTexts);
  const paymentCodes = redactedPages.flatMap(({ visibleQrCodes }, pageIndex) =>
    visibleQrCodes.flatMap(({ bytes, bounds }) => {
      const paymentCode = parsePaymentCode(bytes);
      if (!paymentCode) return [];
      return {
        paymentCode: redactPaymentCode(paymentCode, hiddenTexts),
        region: { pageIndex, bounds },
      };
    }),
  );
  return { pages: redactedPages.map(({ text }) => text), paymentCodes };
}
