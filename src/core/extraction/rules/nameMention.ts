import { createPhraseMatcher, type Phrase } from '../text/phraseMatcher';
import { COMPANY_WORDS } from '../vocabulary/companyWords';
import type { Mention } from './rankCandidates';

export type CompanyPhrase = Phrase<keyof typeof COMPANY_WORDS>;

export interface NameMention extends Mention<string> {
  phrases: CompanyPhrase[];
  hasLegalForm: boolean;
}

export const matchCompanyPhrases = createPhraseMatcher(COMPANY_WORDS);
