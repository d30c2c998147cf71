import type { Failure } from '../../core/model/appError';
import type { Page } from '../../core/model/page';
import { getPageStatus } from '../../core/model/pageStatus';

/** Null unless the processing or the text recognition of `page` has failed. */
export function findPageFailure(page: Page, pageIndex: number): Failure | null {
  const status = getPageStatus(page);
  if (status !== 'failed' && status !== 'textFailed') return null;
  return {
    code: status === 'failed' ? 'pageUnreadable' : 'recognitionFailed',
    parameters: { pageNumber: pageIndex + 1 },
  };
}
