import type { Size } from '../../core/model/geometry';
import type { Page } from '../../core/model/page';
import {
  computeRecognitionKey,
  getPageStatus,
  isRecognitionCurrent,
} from '../../core/model/pageStatus';
import { updatePage } from '../drafts/updatePage';
import type { Runtime } from '../runtime';
import { buildOutputPath } from '../storage/storagePaths';

type CanvasState =
  | { status: 'pending' }
  | { status: 'failed'; errorCode: 'pageUnreadable' | 'qrReadingFailed' }
  | { status: 'ready'; previewPath: string; previewSize: Size };

/**
 * A page can be redacted once its preview and its Recognition have the current geometry. The
 * preview can predate the latest redactions, which the caller draws over it.
 */
export function resolveCanvasState(page: Page): CanvasState {
  const { recognition, output } = page;
  if (isRecognitionCurrent(page) && recognition?.hasQrReadingFailed) {
    return { status: 'failed', errorCode: 'qrReadingFailed' };
  }
  if (getPageStatus(page) === 'failed') return { status: 'failed', errorCode: 'pageUnreadable' };
  // An output's key starts with the key of the geometry that it was rendered with.
  if (!isRecognitionCurrent(page) || !output?.key.startsWith(`${computeRecognitionKey(page)}|`)) {
    return { status: 'pending' };
  }
  return {
    status: 'ready',
    previewPath: buildOutputPath(page.id, output.revision, 'preview'),
    previewSize: output,
  };
}

/** Makes the queue read and render the page again. */
export function reprocessPage(runtime: Runtime, draftId: string, pageId: string): Promise<void> {
  return updatePage(runtime, draftId, pageId, () => ({ recognition: null, failedOutputKey: null }));
}
