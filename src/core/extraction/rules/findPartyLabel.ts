import { hasRole } from '../text/phraseMatcher';
import { expandToCell, getSpanText, listStackedCells, type TextSpan } from '../text/textSpan';
import { matchCompanyPhrases, type NameMention } from './nameMention';
import { containsPostalCode } from './postalAddress';

type PartyLabel = 'senderLabel' | 'recipientLabel';

const MAX_ROW_DISTANCE = 4;

function parsePartyLabel(text: string): PartyLabel | null {
  const phrases = matchCompanyPhrases(text);
  const isOnlyLabel = (label: PartyLabel): boolean =>
    hasRole(phrases, label) &&
    phrases.every(({ role }) => role === label || role === 'labelFiller' || role === 'nameLabel');
  return (['senderLabel', 'recipientLabel'] as const).find(isOnlyLabel) ?? null;
}

/** The text on the left of `name`, back to the start of the nearest cell that has a letter. */
function findLeftText(name: TextSpan): TextSpan | null {
  const end = name.row.text.slice(0, name.start).search(/\P{L}*$/u);
  return end > 0 ? { ...expandToCell({ row: name.row, start: end - 1, end }), end } : null;
}

/** The label, such as "Seller" or "Bill to", on the left of `name` or at the top of its block. */
export function findPartyLabel(name: NameMention, names: NameMention[]): PartyLabel | null {
  if (name.phrases[0].role === 'recipientLabel' && !name.hasLegalForm) return 'recipientLabel';
  const leftText = findLeftText(name);
  const leftLabel = leftText && parsePartyLabel(getSpanText(leftText));
  if (leftLabel) return leftLabel;

  // In a form, the heading is above the label "Name", not above its value.
  const isFormField = leftText && hasRole(matchCompanyPhrases(getSpanText(leftText)), 'nameLabel');
  let isFirstName = true;
  for (const cell of listStackedCells(isFormField ? leftText : name, 'above', MAX_ROW_DISTANCE)) {
    const label = parsePartyLabel(getSpanText(cell));
    if (label) return label === 'senderLabel' && !isFirstName ? null : label;
    if (containsPostalCode(getSpanText(cell))) break;
    isFirstName &&= !names.some(({ row, start }) => row === cell.row && start === cell.start);
  }
  return null;
}
