import { matchIbanPrefixes } from '../../extraction/parsing/iban';
import { areRangesOverlapping, getMatchRange, type TextRange } from '../../text/textRange';

/** 16 digits in groups of four, or the 14 or 15 of Diners Club and American Express. */
const CARD_NUMBER_PATTERN = /\b(?:[2-6]\d{3}(?:[ -]?\d{4}){3}|3\d{3}[ -]?\d{6}[ -]?\d{4,5})\b/g;
const EMAIL_PATTERN = /[\p{L}\p{N}._%+-]{1,64}@(?:[\p{L}\p{N}-]+\.)+\p{L}{2,}/gu;

export interface SensitiveMatch extends TextRange {
  kind: 'iban' | 'cardNumber' | 'emailAddress';
}

function listDigits(text: string): number[] {
  return (text.match(/\d/g) ?? []).map(Number);
}

function matchPattern(
  text: string,
  pattern: RegExp,
  kind: SensitiveMatch['kind'],
): SensitiveMatch[] {
  return Array.from(text.matchAll(pattern), (match) => ({ kind, ...getMatchRange(match) }));
}

/** Unlike `findIban`, it ignores the checksum: an IBAN that OCR misread is still legible in print. */
function matchIbans(text: string): SensitiveMatch[] {
  return matchIbanPrefixes(text).flatMap(({ start, ibanLength }) => {
    const ibanPattern = new RegExp(String.raw`^(?:\s?[A-Zlo\d]){${ibanLength}}(?![A-Za-z\d])`);
    const [iban = ''] = ibanPattern.exec(text.slice(start)) ?? [];
    const isMostlyDigits = 2 * listDigits(iban).length >= ibanLength;
    return isMostlyDigits ? { kind: 'iban', start, end: start + iban.length } : [];
  });
}

function hasValidLuhnChecksum(text: string): boolean {
  const checksum = listDigits(text)
    .reverse()
    .map((digit, index) => (index % 2 === 0 ? digit : 2 * digit))
    .reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0);
  return checksum % 10 === 0;
}

export function matchSensitiveData(text: string): SensitiveMatch[] {
  const ibans = matchIbans(text);
  const cardNumbers = matchPattern(text, CARD_NUMBER_PATTERN, 'cardNumber').filter(
    (match) =>
      hasValidLuhnChecksum(text.slice(match.start, match.end)) &&
      !ibans.some((iban) => areRangesOverlapping(iban, match)),
  );
  const emailAddresses = text.includes('@')
    ? matchPattern(text, EMAIL_PATTERN, 'emailAddress')
    : [];
  return [...ibans, ...cardNumbers, ...emailAddresses];
}
