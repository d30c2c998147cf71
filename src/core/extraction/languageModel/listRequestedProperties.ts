import type { PropertyDefinition } from '../../model/property';
import { mapPropertyToField } from '../mapPropertyToField';
import { isEmptyValue } from '../propertyData';

/** Together they keep the keys and the answer to a small part of the context window. */
const MAX_KEY_COUNT = 16;
const MAX_KEY_LENGTH = 40;

/** A template's own value, such as `type: bill`, stays. No page can confirm a checkbox. */
function isRequested(definition: PropertyDefinition): boolean {
  const { key, type, defaultValue } = definition;
  const fieldName = mapPropertyToField(definition);
  if (fieldName === 'title' || type === 'checkbox' || key.length > MAX_KEY_LENGTH) return false;
  return fieldName !== null || isEmptyValue(defaultValue);
}

/** The properties that the model is asked for, besides the title and the date. */
export function listRequestedProperties(definitions: PropertyDefinition[]): PropertyDefinition[] {
  return definitions.filter(isRequested).slice(0, MAX_KEY_COUNT);
}
