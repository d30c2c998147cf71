import type { TFunction } from 'i18next';
import { validateFileName } from '../../../core/vault/fileName';

/** Undefined for a valid `fileName`. */
export function describeFileNameProblem(t: TFunction, fileName: string): string | undefined {
  const problem = validateFileName(fileName);
  if (problem === null) return undefined;
  return problem === 'empty'
    ? t('review.fileName.empty')
    : t(`destinations.browser.nameProblems.${problem}`);
}
