import type { Sender } from '../../model/sender';
import type { DocumentFields } from '../documentFields';
import { computeCompanyKey } from '../rules/companyKey';

/**
 * The keys of the payment code's payee and of the printed name. When `chosenName` is a lower-ranked
 * candidate, it replaces the best one, which was then somebody else, such as the recipient.
 */
export function listNameKeys(fields: DocumentFields, chosenName: string | null = null): string[] {
  const payee = fields.companyName.find(({ source }) => source === 'qr');
  const printedNames = fields.companyName.filter(({ source }) => source === 'rules');
  const printedName =
    printedNames.find(({ value }) => value === chosenName)?.value ?? fields.printedCompanyName;
  const keys = [payee?.value, printedName].map((name) => computeCompanyKey(name ?? ''));
  return [...new Set(keys)].filter(Boolean);
}

/** Two senders can both print the customer's tax number, so one shared number is not enough. */
function haveSameIdentifiers(first: string[], second: string[]): boolean {
  const sharedCount = first.filter((identifier) => second.includes(identifier)).length;
  return sharedCount > 0 && sharedCount === Math.min(first.length, second.length);
}

export function isSameSender(
  first: Pick<Sender, 'nameKeys' | 'identifiers'>,
  second: Pick<Sender, 'nameKeys' | 'identifiers'>,
): boolean {
  return (
    first.nameKeys.some((nameKey) => second.nameKeys.includes(nameKey)) ||
    haveSameIdentifiers(first.identifiers, second.identifiers)
  );
}
