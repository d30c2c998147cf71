import type { DraftEdits } from '../model/draft';
import type { Filing } from '../model/filing';
import type {
  PropertyData,
  PropertyDefinition,
  PropertyValue,
  ValueCandidate,
  ValueSource,
} from '../model/property';
import { removeDuplicateValues, type DocumentFields, type FieldName } from './documentFields';
import type { SenderHistory } from './history/findSenderHistory';
import type { ModelSuggestion } from './languageModel/parseModelSuggestion';
import { mapPropertyToField } from './mapPropertyToField';
import { getLocaleDateOrder } from './parsing/dateOrder';
import { parseCurrency } from './parsing/currencySymbols';
import { matchDates } from './parsing/matchDates';
import { parseNumber } from './parsing/parseNumber';
import { convertFieldValue, convertTypedValue, isEmptyValue } from './propertyData';

export interface ValueInputs {
  fields: DocumentFields;
  history: SenderHistory | null;
  modelSuggestion: ModelSuggestion | null;
  edits: DraftEdits;
}

function listCandidate<Value extends PropertyData>(
  value: Value | null | undefined,
  source: ValueSource,
): (ValueCandidate & { value: Value })[] {
  return value === undefined || value === null ? [] : [{ value, source, region: null }];
}

function listTitleCandidates(inputs: ValueInputs): (ValueCandidate & { value: string })[] {
  return removeDuplicateValues([
    ...listCandidate(inputs.edits.title, 'user'),
    ...listCandidate(inputs.history?.title, 'history'),
    ...listCandidate(inputs.modelSuggestion?.title, 'model'),
    ...inputs.fields.title,
  ]);
}

export function resolveTitle(inputs: ValueInputs): {
  title: string | null;
  alternatives: string[];
} {
  const [title = null, ...alternatives] = listTitleCandidates(inputs).map(({ value }) => value);
  return { title, alternatives };
}

/** Every value for a row but the user's, in descending precedence. */
function listSuggestions(
  definition: PropertyDefinition,
  inputs: ValueInputs & { title: string },
): ValueCandidate[] {
  const { key, type, defaultValue } = definition;
  const { fields, history, modelSuggestion } = inputs;
  const fieldName = mapPropertyToField(definition);
  if (fieldName === 'title') {
    return [
      ...listTitleCandidates(inputs),
      ...listCandidate(defaultValue ?? inputs.title, 'template'),
    ];
  }
  const fieldCandidates = (fieldName ? fields[fieldName] : []).map((candidate) => ({
    ...candidate,
    value: convertFieldValue(candidate.value, type),
  }));
  const companySpelling = fieldName === 'companyName' ? history?.companyName : null;
  return [
    ...listCandidate(companySpelling && convertFieldValue(companySpelling, type), 'history'),
    ...fieldCandidates.filter(({ source }) => source === 'qr'),
    ...listCandidate(
      history?.properties.find((property) => property.key === key && property.type === type)?.value,
      'history',
    ),
    ...(modelSuggestion?.candidatesByKey.get(key) ?? []),
    ...fieldCandidates.filter(({ source }) => source === 'rules'),
    ...listCandidate(defaultValue, 'template'),
  ].filter(({ value }) => !isEmptyValue(value));
}

function resolveProperty(
  definition: PropertyDefinition,
  inputs: ValueInputs & { title: string },
): PropertyValue {
  const { key, type, defaultValue } = definition;
  const suggestions = listSuggestions(definition, inputs);
  // Where the model has answered, the rules only offer alternatives.
  const hasModelAnswer = inputs.modelSuggestion?.candidatesByKey.has(key) ?? false;
  const suggestion = suggestions.find(({ source }) => source !== 'rules' || !hasModelAnswer);
  const selected: ValueCandidate = Object.hasOwn(inputs.edits.properties, key)
    ? {
        value: convertTypedValue(inputs.edits.properties[key], type, inputs.fields),
        source: 'user',
        region: null,
      }
    : (suggestion ?? { value: defaultValue, source: 'template', region: null });

  // A default is the intended value of a key such as `created`, but only a fallback for `date`.
  const isDefaultComplete = mapPropertyToField(definition) === null && !isEmptyValue(defaultValue);
  return {
    ...selected,
    key,
    type,
    isFound: selected.source !== 'template' || isDefaultComplete,
    currency: null,
    alternatives: removeDuplicateValues([selected, ...suggestions]).slice(1),
  };
}

/** Of several rows for one field, the one that the user edited counts. */
function findFieldProperty(
  properties: PropertyValue[],
  fieldName: FieldName,
): PropertyValue | undefined {
  const fieldProperties = properties.filter(
    (property) => mapPropertyToField(property) === fieldName,
  );
  return fieldProperties.find(({ source }) => source === 'user') ?? fieldProperties[0];
}

function resolveCurrency(properties: PropertyValue[], { fields }: ValueInputs): string | null {
  const formValue = findFieldProperty(properties, 'currency')?.value;
  if (!formValue) return fields.currency[0]?.value ?? null;
  const text = String(formValue);
  return parseCurrency(text, fields.locale) ?? (/^[A-Z]{3}$/.test(text) ? text : null);
}

/** The rows of the form: user, then QR code, then history, then model or rules, then default. */
export function resolveProperties(
  definitions: PropertyDefinition[],
  inputs: ValueInputs & { title: string },
): PropertyValue[] {
  const properties = definitions.map((definition) => resolveProperty(definition, inputs));
  const currency = resolveCurrency(properties, inputs);
  return properties.map((property) =>
    mapPropertyToField(property) === 'totalAmount' ? { ...property, currency } : property,
  );
}

/** The date as `YYYY-MM-DD`: the form's, or the suggested one if the form has no such row. */
export function resolveDocumentDate(
  properties: PropertyValue[],
  inputs: ValueInputs,
): string | null {
  const { fields, modelSuggestion } = inputs;
  const property = findFieldProperty(properties, 'date');
  if (!property) return modelSuggestion?.date ?? fields.date[0]?.value ?? null;
  if (!property.isFound) return null;
  return matchDates(String(property.value), getLocaleDateOrder(fields.locale))[0]?.value ?? null;
}

/** The document's total: the form's, or the suggested one if the form has no such row. */
export function resolveTotal(properties: PropertyValue[], inputs: ValueInputs): Filing['total'] {
  const property = findFieldProperty(properties, 'totalAmount');
  if (property && !property.isFound) return null;
  const value = property ? property.value : inputs.fields.totalAmount[0]?.value;
  const amount = typeof value === 'string' ? parseNumber(value, inputs.fields.locale) : value;
  return typeof amount === 'number'
    ? { amount, currency: resolveCurrency(properties, inputs) }
    : null;
}
