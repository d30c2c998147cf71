import type { PropertyDefinition, PropertyType } from '../model/property';
import { splitCamelCase } from '../text/splitCamelCase';
import type { FieldName } from './documentFields';
import { createPhraseMatcher } from './text/phraseMatcher';
import { PROPERTY_KEYS } from './vocabulary/propertyKeys';

type PropertyName = Pick<PropertyDefinition, 'key' | 'type'>;

const matchKeyPhrases = createPhraseMatcher(PROPERTY_KEYS);

const ACCEPTED_TYPES: Record<FieldName, PropertyType[]> = {
  title: ['text'],
  subject: ['text'],
  date: ['date', 'datetime', 'text'],
  dueDate: ['date', 'datetime', 'text'],
  totalAmount: ['number', 'text'],
  currency: ['text', 'list'],
  companyName: ['text', 'list'],
  invoiceNumber: ['text', 'number'],
  iban: ['text'],
  paymentReference: ['text'],
};

function listKeyRoles(key: string): (keyof typeof PROPERTY_KEYS | null)[] {
  return matchKeyPhrases(splitCamelCase(key)).map(({ role }) => role);
}

/** Every word of the key must agree, so `tax_amount` and `date_paid` map to no field. */
export function mapPropertyToField({ key, type }: PropertyName): FieldName | null {
  const [role, ...otherRoles] = listKeyRoles(key).filter((keyRole) => keyRole !== 'qualifier');
  if (!role || role === 'documentSpecific') return null;
  const isUnambiguous = otherRoles.every((otherRole) => otherRole === role);
  return isUnambiguous && ACCEPTED_TYPES[role].includes(type) ? role : null;
}

export function isDocumentSpecificKey(key: string): boolean {
  return listKeyRoles(key).includes('documentSpecific');
}
