import type { PropertyData } from '../../model/property';
import { listAllTerms } from './searchTerms';
import { createTextMatcher } from './textMatcher';

/** Whether writing `value` would reveal hidden text. It prefers a false positive to a leak. */
export type LeakDetector = (value: PropertyData | undefined) => boolean;

export function createLeakDetector(hiddenTexts: string[]): LeakDetector {
  const matchText = createTextMatcher(hiddenTexts, listAllTerms);
  const hasMatch = (text: string): boolean => matchText(text).length > 0;
  const hiddenWords = new Set(hiddenTexts.flatMap((text) => text.split(' ')));
  return (value) => {
    if (typeof value === 'string') return hasMatch(value);
    if (typeof value === 'number') return hiddenWords.has(`${value}`) || hasMatch(value.toFixed(2));
    return Array.isArray(value) && value.some(hasMatch);
  };
}
