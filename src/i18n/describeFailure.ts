import type { TFunction } from 'i18next';
import type { Failure } from '../core/model/appError';

export function describeFailure(t: TFunction, { code, parameters }: Failure): string {
  return t(`errors.${code}`, { replace: parameters });
}
