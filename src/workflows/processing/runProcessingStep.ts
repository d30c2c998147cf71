import type { Page } from '../../core/model/page';
import { computeOutputKey, isRecognitionCurrent } from '../../core/model/pageStatus';
import type { FileStorage } from '../../services/fileStorage';
import { buildOwnerDirectory, buildSourcePath } from '../storage/storagePaths';
import type { ProcessingContext } from './processingContext';
import { recognizePage } from './recognizePage';
import { writePageOutput } from './writePageOutput';

/** Runs the next step of a pending page, and resolves to the fields that it changes. */
export async function runProcessingStep(
  page: Page,
  context: ProcessingContext,
): Promise<Partial<Page>> {
  try {
    return isRecognitionCurrent(page)
      ? await writePageOutput(page, context)
      : await recognizePage(page, context);
  } catch {
    // The stale output may show content that has been redacted since.
    return { failedOutputKey: computeOutputKey(page), output: null };
  }
}

/** Keeps the source image and the revisions that `page` names. A deleted page names none. */
export async function removeStaleRevisions(
  fileStorage: FileStorage,
  pageId: string,
  page: Page | undefined,
): Promise<void> {
  const directory = buildOwnerDirectory('pages', pageId);
  const currentRevisions = [page?.recognition?.revision, page?.output?.revision];
  for (const name of await fileStorage.listDirectory(directory)) {
    const path = `${directory}/${name}`;
    if (path !== buildSourcePath(pageId) && !currentRevisions.includes(name)) {
      await fileStorage.removeEntry(path);
    }
  }
}
