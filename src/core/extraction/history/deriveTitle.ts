import type { Filing } from '../../model/filing';
import type { Sender } from '../../model/sender';
import type { TextRange } from '../../text/textRange';
import type { DocumentFields } from '../documentFields';
import { matchAmounts } from '../parsing/matchAmounts';
import { matchDates } from '../parsing/matchDates';
import { joinCompanyAndSubject } from '../rules/findTitles';
import { shiftPeriods } from './shiftPeriods';

export type SenderFiling = Filing & { sender: Sender };

interface Replacement extends TextRange {
  text: string;
}

function listTextReplacement(title: string, previousText: string | null, text = ''): Replacement[] {
  const start = previousText ? title.indexOf(previousText) : -1;
  if (!previousText || start < 0) return [];
  const end = start + previousText.length;
  const isInsideWord = /[\p{L}\d]/u.test(title.charAt(start - 1) + title.charAt(end));
  return isInsideWord ? [] : [{ start, end, text }];
}

/** The previous document's values in its title, each with the new document's value. */
function listReplacements(
  { title, sender }: SenderFiling,
  fields: DocumentFields,
  date: string,
): Replacement[] {
  const dottedDate = date.split('-').reverse().join('.');
  const amount = fields.totalAmount[0] ? Math.abs(fields.totalAmount[0].value).toFixed(2) : '';
  return [
    ...(fields.subject[0]
      ? listTextReplacement(title, sender.subject, fields.subject[0].value)
      : []),
    ...listTextReplacement(title, sender.invoiceNumber, fields.invoiceNumber[0]?.value),
    ...matchDates(title, 'dayFirst').map(({ start, end }) => ({
      start,
      end,
      text: /^[\d.]+$/.test(title.slice(start, end)) ? dottedDate : date,
    })),
    ...matchAmounts(title).map(({ start, end }) => ({
      start,
      end,
      text: /,\d\d$/.test(title.slice(start, end)) ? amount.replace('.', ',') : amount,
    })),
  ].sort((first, second) => first.start - second.start);
}

/** Keeps the user's words, and replaces whatever described the previous document. */
function adaptCustomTitle(filing: SenderFiling, fields: DocumentFields, date: string): string {
  const shiftText = (text: string): string =>
    shiftPeriods(text, { previousDate: filing.documentDate, date }, fields.locale);
  let title = '';
  let offset = 0;
  for (const { start, end, text } of listReplacements(filing, fields, date)) {
    if (start < offset) continue;
    title += shiftText(filing.title.slice(offset, start)) + text;
    offset = end;
  }
  return (title + shiftText(filing.title.slice(offset))).replace(/ +/g, ' ').trim();
}

/** The kind of title that `filing` has, for the new document. Null leaves it to the suggestions. */
export function deriveTitle(
  filing: SenderFiling,
  fields: DocumentFields,
  date: string,
): string | null {
  switch (filing.sender.titleKind) {
    case 'suggested':
      return null;
    case 'firstLine':
      return fields.title[0]?.value ?? null;
    case 'subject':
      return fields.subject[0]?.value ?? null;
    case 'companyAndSubject':
      return joinCompanyAndSubject(filing.sender.companyName, fields.subject[0]?.value);
    case 'custom':
      return adaptCustomTitle(filing, fields, date) || null;
  }
}
