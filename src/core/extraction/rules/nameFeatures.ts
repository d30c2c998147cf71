import { hasRole } from '../text/phraseMatcher';
import type { TextRow } from '../text/textRows';
import { computeSpanBounds, expandToCell, getSpanText, listStackedCells } from '../text/textSpan';
import { createLargeTypePredicate } from '../text/typeSize';
import { computeCompanyKey } from './companyKey';
import { findPartyLabel } from './findPartyLabel';
import { matchCompanyPhrases, type NameMention } from './nameMention';
import { containsPostalCode } from './postalAddress';

export interface NameFeatures {
  hasSenderLabel: boolean;
  hasRecipientLabel: boolean;
  /** At the top of the page, above the first address. */
  isInLetterhead: boolean;
  isFirst: boolean;
  isInFooter: boolean;
  /** Below "Yours sincerely". */
  isAfterClosing: boolean;
  isInLargeType: boolean;
  hasLegalForm: boolean;
  hasTradeWord: boolean;
  isBankOrStreet: boolean;
  /** As in the return address above a letter's address window. */
  hasAddressInRow: boolean;
  hasAddressBelow: boolean;
  hasContactBelow: boolean;
  /** The page has a web or mail address with this name. */
  matchesDomain: boolean;
}

const MAX_LETTERHEAD_START_ROW = 8;
const MAX_LETTERHEAD_ROW_COUNT = 5;
const BLOCK_ROW_COUNT = 6;
const FOOTER_TOP = 0.85;
const MIN_DOMAIN_LENGTH = 4;
const DOMAIN_PATTERN = /(?:@|www\.)[a-z\d-]+(?=\.)/gi;
const CONTACT_PATTERN = /\w@\w|(?:\+\d|\(\d{3}\))[\d ()-]{8}/;

function isContactLine(text: string): boolean {
  return CONTACT_PATTERN.test(text) || hasRole(matchCompanyPhrases(text), 'contact');
}

function isAddressLine(text: string): boolean {
  return (
    containsPostalCode(text) || (/\d/.test(text) && hasRole(matchCompanyPhrases(text), 'street'))
  );
}

function listLetterheadRows(firstNameRow: TextRow, pageRows: TextRow[]): TextRow[] {
  const startIndex = pageRows.indexOf(firstNameRow);
  if (startIndex > MAX_LETTERHEAD_START_ROW) return [];
  const rows = pageRows.slice(startIndex, startIndex + MAX_LETTERHEAD_ROW_COUNT);
  const addressIndex = rows.findIndex(({ text }) => isAddressLine(text));
  return addressIndex < 0 ? rows : rows.slice(0, Math.max(1, addressIndex));
}

function isDomainOf(domainKey: string, nameKey: string): boolean {
  return domainKey.length >= MIN_DOMAIN_LENGTH && nameKey.startsWith(domainKey);
}

/** The features of each of `names`, which are in the order of `pageRows`. */
export function listNameFeatures(names: NameMention[], pageRows: TextRow[]): NameFeatures[] {
  if (names.length === 0) return [];
  const letterheadRows = listLetterheadRows(names[0].row, pageRows);
  const isInLargeType = createLargeTypePredicate(pageRows);
  const domainKeys = pageRows
    .flatMap(({ text }) => text.match(DOMAIN_PATTERN) ?? [])
    .map((domain) => computeCompanyKey(domain.replace(/^www/i, '')));

  return names.map((name) => {
    const cell = expandToCell(name);
    const nameKey = computeCompanyKey(name.value);
    const partyLabel = findPartyLabel(name, names);
    const textsAbove = listStackedCells(name, 'above', 2).map(getSpanText);
    const textsBelow = listStackedCells(name, 'below', BLOCK_ROW_COUNT).map(getSpanText);
    return {
      hasSenderLabel: partyLabel === 'senderLabel',
      hasRecipientLabel: partyLabel === 'recipientLabel',
      isInLetterhead: letterheadRows.includes(name.row),
      isFirst: name === names[0],
      isInFooter: computeSpanBounds(name).y > FOOTER_TOP,
      isAfterClosing: hasRole(textsAbove.flatMap(matchCompanyPhrases), 'closing'),
      isInLargeType: isInLargeType(name),
      hasLegalForm: name.hasLegalForm,
      hasTradeWord: hasRole(name.phrases, 'trade'),
      isBankOrStreet: hasRole(name.phrases, 'bank', 'street'),
      hasAddressInRow:
        cell.start === name.start && containsPostalCode(getSpanText({ ...cell, start: name.end })),
      hasAddressBelow: textsBelow.some(isAddressLine),
      hasContactBelow: textsBelow.some(isContactLine),
      matchesDomain: domainKeys.some((domainKey) => isDomainOf(domainKey, nameKey)),
    };
  });
}
