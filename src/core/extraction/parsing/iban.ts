import { countrySpecs } from 'ibantools';

const IBAN_PREFIX_PATTERN = /(?:\b|(?<=IBAN))([A-Z]{2}) ?[\dO]{2}/g;

/** A country code and two check digits, at the index `start` of a text. */
export interface IbanPrefix {
  start: number;
  countryCode: string;
  /** The character count of that country's IBANs, without spaces. */
  ibanLength: number;
}

export function matchIbanPrefixes(text: string): IbanPrefix[] {
  return [...text.matchAll(IBAN_PREFIX_PATTERN)].flatMap((match) => {
    const countryCode = match[1];
    const ibanLength = countrySpecs[countryCode]?.chars;
    return ibanLength ? { start: match.index, countryCode, ibanLength } : [];
  });
}

export function normalizeIban(text: string): string {
  return text.replace(/ /g, '').toUpperCase();
}
