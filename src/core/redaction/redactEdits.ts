import { parsePaymentCode } from '../extraction/paymentCode/parsePaymentCode';
import type { DraftEdits } from '../model/draft';
import { formatPageText } from '../ocr/pageText';
import { createLeakDetector } from './matching/leakDetector';
import { computeMatchKey } from './matching/matchKey';
import type { RedactedPage } from './redactPage';

const TEXT_FIELDS = ['title', 'fileName', 'pdfDirectory', 'noteDirectory'] as const;

export interface DroppedEdits {
  fields: (typeof TEXT_FIELDS)[number][];
  propertyKeys: string[];
}

/** The values of hidden payment codes that the page does not also show in print. */
function listHiddenPaymentValues({ hiddenQrCodes, text }: RedactedPage): string[] {
  return hiddenQrCodes
    .flatMap(({ bytes }) => parsePaymentCode(bytes) ?? [])
    .flatMap((code) => [
      code.payee,
      code.iban,
      code.amount?.toFixed(2),
      code.reference,
      code.message,
    ])
    .flatMap((value) => value ?? [])
    .filter((value) => !computeMatchKey(formatPageText(text)).includes(computeMatchKey(value)));
}

/** Drops each edit that holds what `redactedPages` hide, so that its value is suggested again. */
export function redactEdits(
  edits: DraftEdits,
  redactedPages: RedactedPage[],
): { edits: DraftEdits; droppedEdits: DroppedEdits } {
  const isLeak = createLeakDetector(
    redactedPages.flatMap((page) => [...page.hiddenTexts, ...listHiddenPaymentValues(page)]),
  );
  const fields = TEXT_FIELDS.filter((field) => isLeak(edits[field]));
  const propertyKeys = Object.keys(edits.properties).filter((key) => isLeak(edits.properties[key]));

  const keptEdits = { ...edits, properties: { ...edits.properties } };
  for (const field of fields) delete keptEdits[field];
  for (const key of propertyKeys) delete keptEdits.properties[key];
  return { edits: keptEdits, droppedEdits: { fields, propertyKeys } };
}
