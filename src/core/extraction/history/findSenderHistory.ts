import type { Filing } from '../../model/filing';
import { formatLocalDate } from '../../model/localDate';
import type { Sender } from '../../model/sender';
import { getParentPath } from '../../vault/vaultPath';
import type { DocumentFields } from '../documentFields';
import { deriveTitle, type SenderFiling } from './deriveTitle';
import { isSameSender, listNameKeys } from './matchSender';
import { shiftPeriods, updateDirectoryDate } from './shiftPeriods';

/** What the user chose for a sender's previous document, adapted to the new one. */
export interface SenderHistory {
  /** Null is the choice "No template". */
  templatePath: string | null;
  /** Each is null when the user left it to the vault's settings. */
  pdfDirectory: string | null;
  noteDirectory: string | null;
  title: string | null;
  /** The user's own spelling, or null when the user kept the document's. */
  companyName: string | null;
  properties: Sender['reusableProperties'];
}

function findLatestSenderFiling(
  fields: DocumentFields,
  filings: Filing[],
): SenderFiling | undefined {
  const sender = { nameKeys: listNameKeys(fields), identifiers: fields.senderIdentifiers };
  return filings
    .filter((filing): filing is SenderFiling => filing.kind === 'scan' && filing.sender !== null)
    .filter((filing) => isSameSender(filing.sender, sender))
    .sort((first, second) => Date.parse(second.savedAt) - Date.parse(first.savedAt))[0];
}

/** `date` is the new document's, as `YYYY-MM-DD`. Returns null for an unknown sender. */
export function findSenderHistory(
  fields: DocumentFields,
  filings: Filing[],
  date: string = fields.date[0]?.value ?? formatLocalDate(new Date()),
): SenderHistory | null {
  const filing = findLatestSenderFiling(fields, filings);
  if (!filing) return null;
  const { sender, templatePath, attachmentPath, notePath } = filing;
  const change = { previousDate: filing.documentDate, date };
  const deriveDirectory = (path: string): string =>
    updateDirectoryDate(getParentPath(path), change, fields.locale);
  const shiftText = (text: string): string => shiftPeriods(text, change, fields.locale);
  return {
    templatePath,
    pdfDirectory: sender.isPdfDirectoryChosen ? deriveDirectory(attachmentPath ?? notePath) : null,
    noteDirectory: sender.isNoteDirectoryChosen ? deriveDirectory(notePath) : null,
    title: deriveTitle(filing, fields, date),
    companyName: sender.isCompanyNameEdited ? sender.companyName : null,
    properties: sender.reusableProperties.map(({ key, type, value }) => ({
      key,
      type,
      value: type === 'tags' && Array.isArray(value) ? value.map(shiftText) : value,
    })),
  };
}
