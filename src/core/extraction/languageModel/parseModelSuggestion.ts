import type { PropertyDefinition, ValueCandidate } from '../../model/property';
import type { RedactedDocument } from '../../model/recognition';
import type { FieldName } from '../documentFields';
import { mapPropertyToField } from '../mapPropertyToField';
import { parsePropertyInput } from '../parsePropertyInput';
import { convertFieldValue } from '../propertyData';
import { MAX_TITLE_LENGTH } from '../rules/findTitles';
import { buildOuterRows } from '../text/documentRows';
import type { TextRow } from '../text/textRows';
import { computeSpanRegion } from '../text/textSpan';
import { listRequestedProperties } from './listRequestedProperties';
import {
  locateAmount,
  locateCurrency,
  locateDate,
  locateIban,
  locateNumber,
  locateText,
  type LocateValue,
} from './locateValue';
import { parseAnswerTexts } from './parseAnswerTexts';

export interface ModelSuggestion {
  title: string | null;
  /** `YYYY-MM-DD`. */
  date: string | null;
  /** An entry for each requested key. It is empty when the value is missing or not on the page. */
  candidatesByKey: Map<string, ValueCandidate[]>;
}

const FIELD_LOCATORS: Partial<Record<FieldName, LocateValue>> = {
  date: locateDate,
  dueDate: locateDate,
  totalAmount: locateAmount,
  currency: locateCurrency,
  iban: locateIban,
};

/** Null for a value that the model may word itself, such as a category. */
function selectLocator(definition: PropertyDefinition): LocateValue | null {
  const fieldName = mapPropertyToField(definition);
  if (fieldName) return FIELD_LOCATORS[fieldName] ?? locateText;
  if (definition.type === 'date' || definition.type === 'datetime') return locateDate;
  return definition.type === 'number' ? locateNumber : null;
}

/** Free text may contain only dates, amounts and identifiers that `rows` contain. */
function areNumbersPrinted(text: string, rows: TextRow[], locale: string): boolean {
  return text
    .split(' ')
    .filter((word) => /\d/.test(word))
    .every((word) =>
      [locateText, locateDate, locateNumber].some((locate) => locate(word, rows, locale)),
    );
}

function validateValue(
  text: string,
  definition: PropertyDefinition,
  rows: TextRow[],
  locale: string,
): ValueCandidate[] {
  const locateValue = selectLocator(definition);
  if (locateValue) {
    const mention = locateValue(text, rows, locale);
    if (!mention) return [];
    const value = convertFieldValue(mention.value, definition.type);
    return [{ value, source: 'model', region: computeSpanRegion(mention) }];
  }
  const input = parsePropertyInput(definition.type, text, { locale });
  if (!input || !areNumbersPrinted(text, rows, locale)) return [];
  const mention = locateText(text, rows, locale);
  return [{ value: input.value, source: 'model', region: mention && computeSpanRegion(mention) }];
}

/** Keeps the values of `answer` that the document confirms. Null unless it answers a key. */
export function parseModelSuggestion(
  answer: string | null,
  document: RedactedDocument,
  definitions: PropertyDefinition[],
  { locale }: { locale: string },
): ModelSuggestion | null {
  const textsByKey = answer === null ? null : parseAnswerTexts(answer);
  const requestedProperties = listRequestedProperties(definitions);
  const requestedKeys = ['title', 'date', ...requestedProperties.map(({ key }) => key)];
  if (!textsByKey || !requestedKeys.some((key) => textsByKey.has(key))) return null;

  const rows = buildOuterRows(document);
  const title = textsByKey.get('title');
  const isTitleValid =
    title && title.length <= MAX_TITLE_LENGTH && areNumbersPrinted(title, rows, locale);
  const date = locateDate(textsByKey.get('date') ?? '', rows, locale);
  return {
    title: isTitleValid ? title : null,
    date: date && String(date.value),
    candidatesByKey: new Map(
      requestedProperties.map((definition) => {
        const text = textsByKey.get(definition.key);
        return [definition.key, text ? validateValue(text, definition, rows, locale) : []];
      }),
    ),
  };
}
