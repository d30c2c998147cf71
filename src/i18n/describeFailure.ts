import type { TFunction } from 'i18next';
import type { Failure } from '../core/model/appError';
import type { Draft } from '../core/model/draft';

export function describeFailure(
  t: TFunction,
  { code, parameters }: Failure,
  draftKind: Draft['kind'] = 'scan',
): string {
  // A marked-up photo has no page to rescan or delete.
  if (draftKind === 'markup' && (code === 'pageUnreadable' || code === 'recognitionFailed')) {
    return t(`markup.errors.${code}`);
  }
  return t(`errors.${code}`, { replace: parameters });
}
