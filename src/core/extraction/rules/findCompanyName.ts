import type { FieldCandidate } from '../documentFields';
import { hasRole } from '../text/phraseMatcher';
import type { TextRow } from '../text/textRows';
import { listNameMentions } from './listNameMentions';
import { rankCandidates } from './rankCandidates';

export function findCompanyName(rows: TextRow[]): FieldCandidate<string>[] {
  const names = listNameMentions(rows).filter(
    (name) => name.hasLegalForm || hasRole(name.phrases, 'trade'),
  );
  return rankCandidates(names.map((name) => ({ ...name, score: name.hasLegalForm ? 1 : 0 })));
}
