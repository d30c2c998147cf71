import { countrySpecs, isValidIBAN } from 'ibantools';
import type { FieldCandidate } from '../documentFields';
import type { TextRow } from '../text/textRows';
import { isCustomerValue } from './isCustomerValue';
import { rankCandidates, type ScoredMention } from './rankCandidates';

const IBAN_START_PATTERN = /(?:\b|(?<=IBAN))([A-Z]{2}) ?[\dO]{2}/g;

function readIban(row: TextRow, start: number, country: string): ScoredMention<string> | null {
  const length = countrySpecs[country]?.chars;
  if (!length) return null;
  const ibanPattern = new RegExp(String.raw`^(?:\s?[A-Za-z\d]){${length}}(?!\d)`);
  const [printedText] = ibanPattern.exec(row.text.slice(start)) ?? [];
  if (!printedText) return null;

  const printedIban = printedText.replace(/\s/g, '');
  const repairedIban = country + printedIban.slice(2).replace(/[Oo]/g, '0').replace(/[Il]/g, '1');
  const validIban = [printedIban, repairedIban].find((iban) => isValidIBAN(iban));
  if (!validIban) return null;
  const span = { row, start, end: start + printedText.length };
  return { ...span, value: validIban, score: isCustomerValue(span) ? 0 : 1 };
}

/** Only IBANs with a valid checksum: a misread one is worse than none. */
export function findIban(rows: TextRow[]): FieldCandidate<string>[] {
  return rankCandidates(
    rows.flatMap((row) =>
      [...row.text.matchAll(IBAN_START_PATTERN)].flatMap(
        (match) => readIban(row, match.index, match[1]) ?? [],
      ),
    ),
  );
}
