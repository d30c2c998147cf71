import { isValidIBAN } from 'ibantools';
import type { FieldCandidate } from '../documentFields';
import { matchIbanPrefixes, type IbanPrefix } from '../parsing/iban';
import { replaceDigitLookalikes } from '../parsing/repairDigits';
import type { TextRow } from '../text/textRows';
import { isCustomerValue } from './isCustomerValue';
import { rankCandidates, type ScoredMention } from './rankCandidates';

function readIban(
  row: TextRow,
  { start, countryCode, ibanLength }: IbanPrefix,
): ScoredMention<string> | null {
  const ibanPattern = new RegExp(String.raw`^(?:\s?[A-Za-z\d]){${ibanLength}}(?!\d)`);
  const [printedText] = ibanPattern.exec(row.text.slice(start)) ?? [];
  if (!printedText) return null;

  const printedIban = printedText.replace(/\s/g, '');
  const repairedIban = countryCode + replaceDigitLookalikes(printedIban.slice(2));
  const validIban = [printedIban, repairedIban].find((iban) => isValidIBAN(iban));
  if (!validIban) return null;
  const span = { row, start, end: start + printedText.length };
  return { ...span, value: validIban, score: isCustomerValue(span) ? 0 : 1 };
}

/** Only IBANs with a valid checksum: a misread one is worse than none. */
export function findIban(rows: TextRow[]): FieldCandidate<string>[] {
  return rankCandidates(
    rows.flatMap((row) =>
      matchIbanPrefixes(row.text).flatMap((prefix) => readIban(row, prefix) ?? []),
    ),
  );
}
