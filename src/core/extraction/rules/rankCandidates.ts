import { removeDuplicateValues, type FieldCandidate } from '../documentFields';
import { computeSpanRegion, type TextSpan } from '../text/textSpan';

const MAX_CANDIDATE_COUNT = 6;

/** A value and where it is printed. */
export interface Mention<Value> extends TextSpan {
  value: Value;
}

export interface ScoredMention<Value> extends Mention<Value> {
  score: number;
}

/** The best distinct values. Among equal scores, the order of `mentions` decides. */
export function rankCandidates<Value extends string | number>(
  mentions: ScoredMention<Value>[],
): FieldCandidate<Value>[] {
  const rankedMentions = [...mentions].sort((first, second) => second.score - first.score);
  return removeDuplicateValues(rankedMentions)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((mention) => ({
      value: mention.value,
      source: 'rules',
      region: computeSpanRegion(mention),
    }));
}
