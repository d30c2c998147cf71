import type { FieldCandidate } from '../documentFields';
import type { TextRow } from '../text/textRows';
import { listNameMentions } from './listNameMentions';
import { listNameFeatures, type NameFeatures } from './nameFeatures';
import { rankCandidates } from './rankCandidates';

const FEATURE_SCORES: Record<keyof NameFeatures, number> = {
  hasSenderLabel: 6,
  isInLetterhead: 4,
  hasLegalForm: 3.5,
  hasAddressInRow: 2,
  matchesDomain: 1.5,
  isAfterClosing: 1.5,
  isInFooter: 1.5,
  isFirst: 1.5,
  hasTradeWord: 1.5,
  hasAddressBelow: 1,
  hasContactBelow: 1,
  isInLargeType: 1,
  isBankOrStreet: -2,
  hasRecipientLabel: -Infinity,
};

/** The first line of a recipe or of meeting notes is no sender. */
function isLikelyName(features: NameFeatures, hasTotal: boolean): boolean {
  const isInBusinessHeader =
    features.isInLetterhead &&
    (hasTotal || features.hasAddressBelow || features.hasContactBelow || features.hasTradeWord);
  return (
    isInBusinessHeader ||
    (features.hasAddressBelow && features.hasContactBelow) ||
    features.hasLegalForm ||
    features.hasSenderLabel ||
    features.hasAddressInRow ||
    features.matchesDomain
  );
}

/** The sender's name on the first page. `hasTotal` tells that the document is a bill or receipt. */
export function findCompanyName(pageRows: TextRow[], hasTotal: boolean): FieldCandidate<string>[] {
  const names = listNameMentions(pageRows);
  const scoredNames = listNameFeatures(names, pageRows).flatMap((features, index) => {
    const score = (Object.keys(features) as (keyof NameFeatures)[])
      .filter((featureName) => features[featureName])
      .reduce((sum, featureName) => sum + FEATURE_SCORES[featureName], 0);
    return score > 0 && isLikelyName(features, hasTotal) ? { ...names[index], score } : [];
  });
  return rankCandidates(scoredNames);
}
