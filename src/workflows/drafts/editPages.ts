import { AppError } from '../../core/model/appError';
import { MAX_PAGE_COUNT } from '../../core/model/draft';
import { addRotations, type Quad } from '../../core/model/geometry';
import { resolvePageGeometry, type Page, type PageMode } from '../../core/model/page';
import { getPageStatus } from '../../core/model/pageStatus';
import type { Runtime } from '../runtime';
import { updatePage, updatePages } from './updatePage';

/** A `pageIndex` past the end appends. Rejects with `pageLimitExceeded`. */
export function insertPages(
  runtime: Runtime,
  draftId: string,
  pageIndex: number,
  newPages: Page[],
): Promise<void> {
  return updatePages(runtime, draftId, (pages) => {
    const pageCount = pages.length + newPages.length;
    if (pageCount > MAX_PAGE_COUNT) {
      throw new AppError(
        'pageLimitExceeded',
        `pageCount ${pageCount} exceeds MAX_PAGE_COUNT ${MAX_PAGE_COUNT}`,
        { omittedPageCount: newPages.length },
      );
    }
    return [...pages.slice(0, pageIndex), ...newPages, ...pages.slice(pageIndex)];
  });
}

/** Changes the record only. The pages' files stay. */
export function removePages(runtime: Runtime, draftId: string, pageIds: string[]): Promise<void> {
  return updatePages(runtime, draftId, (pages) => pages.filter(({ id }) => !pageIds.includes(id)));
}

/** `targetIndex` is the page's index after the move. */
export function movePage(
  runtime: Runtime,
  draftId: string,
  pageId: string,
  targetIndex: number,
): Promise<void> {
  return updatePages(runtime, draftId, (pages) => {
    const page = pages.find(({ id }) => id === pageId);
    if (!page) return pages;
    const otherPages = pages.filter(({ id }) => id !== pageId);
    return [...otherPages.slice(0, targetIndex), page, ...otherPages.slice(targetIndex)];
  });
}

/**
 * Turns the page 90° clockwise from the rotation in which it is shown. The result is absolute, so a
 * detection that finishes later does not turn the page again.
 */
export function rotatePage(runtime: Runtime, draftId: string, pageId: string): Promise<void> {
  return updatePage(runtime, draftId, pageId, (page) => ({
    manualRotation: addRotations(resolvePageGeometry(page).rotation, 90),
  }));
}

/** `manualCorners` are in source image coordinates. Null returns to the detected crop. */
export function cropPage(
  runtime: Runtime,
  draftId: string,
  pageId: string,
  manualCorners: Quad | null,
): Promise<void> {
  return updatePage(runtime, draftId, pageId, () => ({ manualCorners }));
}

export function setPageMode(
  runtime: Runtime,
  draftId: string,
  pageId: string,
  mode: PageMode,
): Promise<void> {
  return updatePage(runtime, draftId, pageId, () => ({ mode }));
}

export function setAllPageModes(runtime: Runtime, draftId: string, mode: PageMode): Promise<void> {
  return updatePages(runtime, draftId, (pages) => pages.map((page) => ({ ...page, mode })));
}

/** Returns every page whose processing or text recognition failed to the queue. */
export function retryFailedPages(runtime: Runtime, draftId: string): Promise<void> {
  return updatePages(runtime, draftId, (pages) =>
    pages.map((page) => {
      const status = getPageStatus(page);
      const hasFailed = status === 'failed' || status === 'textFailed';
      return hasFailed ? { ...page, recognition: null, failedOutputKey: null } : page;
    }),
  );
}
