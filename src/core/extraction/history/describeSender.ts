import type { PropertyValue } from '../../model/property';
import type { Sender, TitleKind } from '../../model/sender';
import type { DocumentFields } from '../documentFields';
import type { ModelSuggestion } from '../languageModel/parseModelSuggestion';
import { isDocumentSpecificKey, mapPropertyToField } from '../mapPropertyToField';
import { containsAmount } from '../parsing/matchAmounts';
import { containsDate } from '../parsing/matchDates';
import { joinCompanyAndSubject } from '../rules/findTitles';
import { listNameKeys } from './matchSender';

interface SavedValues extends Pick<Sender, 'isPdfDirectoryChosen' | 'isNoteDirectoryChosen'> {
  fields: DocumentFields;
  title: string;
  properties: PropertyValue[];
  modelSuggestion?: ModelSuggestion | null;
}

/** A value from history is one that the user chose for an earlier document. */
function isChosenByUser({ source }: PropertyValue): boolean {
  return source === 'user' || source === 'history';
}

function hasNoDateOrAmount(text: string): boolean {
  return !containsDate(text) && !containsAmount(text);
}

function listReusableProperties(properties: PropertyValue[]): Sender['reusableProperties'] {
  // Accepted tags of the model count too, so that one sender's notes stay tagged alike.
  return properties
    .filter(
      (property) =>
        isChosenByUser(property) || (property.type === 'tags' && property.source === 'model'),
    )
    .filter((property) => !mapPropertyToField(property) && !isDocumentSpecificKey(property.key))
    .flatMap(({ key, type, value }): Sender['reusableProperties'] => {
      if (Array.isArray(value)) return [{ key, type, value: value.filter(hasNoDateOrAmount) }];
      return typeof value === 'string' && hasNoDateOrAmount(value) ? [{ key, type, value }] : [];
    });
}

function classifyTitle(
  { fields, title, modelSuggestion }: SavedValues,
  companyName: string | null,
): TitleKind {
  const subject = fields.subject[0]?.value;
  const combinedTitles = [companyName, fields.companyName[0]?.value].map((name) =>
    joinCompanyAndSubject(name, subject),
  );
  if (title === modelSuggestion?.title) return 'suggested';
  if (title === fields.title[0]?.value) return 'firstLine';
  if (title === subject) return 'subject';
  return combinedTitles.includes(title) ? 'companyAndSubject' : 'custom';
}

/** What a Filing keeps about its sender. Null when the sender has neither a name nor a number. */
export function describeSender(savedValues: SavedValues): Sender | null {
  const { fields, properties, isPdfDirectoryChosen, isNoteDirectoryChosen } = savedValues;
  const companyProperty = properties
    .filter(isChosenByUser)
    .find((property) => mapPropertyToField(property) === 'companyName');
  const [editedName] = [companyProperty?.value].flat();
  const isCompanyNameEdited = typeof editedName === 'string' && editedName !== '';
  const companyName = isCompanyNameEdited ? editedName : (fields.companyName[0]?.value ?? null);
  if (companyName === null && fields.senderIdentifiers.length === 0) return null;
  return {
    companyName,
    isCompanyNameEdited,
    nameKeys: listNameKeys(fields, companyName),
    identifiers: fields.senderIdentifiers,
    isPdfDirectoryChosen,
    isNoteDirectoryChosen,
    titleKind: classifyTitle(savedValues, companyName),
    subject: fields.subject[0]?.value ?? null,
    invoiceNumber: fields.invoiceNumber[0]?.value ?? null,
    reusableProperties: listReusableProperties(properties),
  };
}
