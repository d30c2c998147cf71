import { resolvePageGeometry, type Page } from './page';

export function needsGeometryDetection(page: Page): boolean {
  return page.mode !== 'photo' && page.detectedGeometry === null;
}

/** Identifies the page image that a Recognition was read from. */
export function computeRecognitionKey(page: Page): string {
  const { corners, skewDegrees, rotation } = resolvePageGeometry(page);
  const coordinates = corners?.flatMap(({ x, y }) => [x.toFixed(5), y.toFixed(5)]);
  return [needsGeometryDetection(page), coordinates, skewDegrees.toFixed(3), rotation].join('|');
}

/** Identifies everything that the encoded page, its preview and its thumbnail depend on. */
export function computeOutputKey(page: Page): string {
  const redactionIds = page.redactions.map(({ id }) => id);
  return [computeRecognitionKey(page), page.recognition?.revision, page.mode, redactionIds].join(
    '|',
  );
}

export function isRecognitionCurrent(page: Page): boolean {
  return page.recognition?.key === computeRecognitionKey(page);
}

/**
 * `failed` has no output and blocks saving. `textFailed`, `blank` and `noText` are saved without
 * searchable text.
 */
export type PageStatus = 'pending' | 'failed' | 'textFailed' | 'blank' | 'noText' | 'ready';

export function getPageStatus(page: Page): PageStatus {
  const outputKey = computeOutputKey(page);
  if (page.failedOutputKey === outputKey) return 'failed';
  if (page.output?.key !== outputKey) return 'pending';
  if (page.recognition?.hasTextFailed) return 'textFailed';
  if (page.output.wordCount > 0) return 'ready';
  return page.output.isBlank ? 'blank' : 'noText';
}

export function isPagePending(page: Page): boolean {
  return getPageStatus(page) === 'pending';
}
