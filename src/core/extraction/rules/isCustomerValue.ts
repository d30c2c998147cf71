import { createPhraseMatcher, hasRole } from '../text/phraseMatcher';
import type { TextSpan } from '../text/textSpan';
import { CUSTOMER_WORDS } from '../vocabulary/identifierLabels';

const matchCustomerPhrases = createPhraseMatcher(CUSTOMER_WORDS);

/** True for a value in a row such as "Your VAT number" or "will be debited from". */
export function isCustomerValue({ row }: TextSpan): boolean {
  return hasRole(matchCustomerPhrases(row.text), 'customer');
}
