import { AppError } from '../../core/model/appError';
import type { Draft } from '../../core/model/draft';
import { computeOutputKey } from '../../core/model/pageStatus';
import { createYieldIfDue } from '../../core/model/timeSlice';
import { writePdf } from '../../core/pdf/writePdf';
import { updatePage } from '../drafts/updatePage';
import type { Runtime } from '../runtime';
import { buildOutputPath, buildOwnerDirectory } from '../storage/storagePaths';
import { ignoreErrorCodes } from '../vault/vaultAccess';
import type { SaveMonitor } from './saveProgress';

/** The finished attachment in private storage. */
interface StagedAttachment {
  sourcePath: string;
  extension: 'pdf' | 'jpg';
  byteCount: number;
}

/** A page whose output is stale or lost is marked as failed, so that the editor offers Retry. */
async function readEncodedPage(
  runtime: Runtime,
  draft: Draft,
  pageIndex: number,
): Promise<Uint8Array> {
  const page = draft.pages[pageIndex];
  const outputKey = computeOutputKey(page);
  if (page.output?.key === outputKey) {
    const path = buildOutputPath(page.id, page.output.revision, 'encoded');
    const bytes = await ignoreErrorCodes(
      runtime.services.fileStorage.readBytes(path),
      'fileMissing',
    );
    if (bytes) return bytes;
  }
  await updatePage(runtime, draft.id, page.id, () => ({
    output: null,
    failedOutputKey: outputKey,
  }));
  throw new AppError('pageUnreadable', `pageIndex ${pageIndex} has no current output`, {
    pageNumber: pageIndex + 1,
  });
}

async function stagePdf(
  runtime: Runtime,
  draft: Draft,
  title: string,
  { signal, onProgress }: SaveMonitor,
): Promise<StagedAttachment> {
  const sourcePath = `${buildOwnerDirectory('saves', draft.id)}/document.pdf`;
  const pageCount = draft.pages.length;
  const yieldIfDue = createYieldIfDue(signal);
  const writer = await runtime.services.fileStorage.openWriter(sourcePath);
  const byteCount = await writePdf({
    title,
    createdAt: new Date(),
    paperSize: runtime.stores.settings.getSettings().paperSize,
    pageCount,
    readPage: async (pageIndex) => {
      onProgress?.({ phase: 'assembling', completedPageCount: pageIndex, pageCount });
      await yieldIfDue();
      return readEncodedPage(runtime, draft, pageIndex);
    },
    write: (bytes) => writer.write(bytes),
  }).finally(() => writer.close());
  return { sourcePath, extension: 'pdf', byteCount };
}

export async function stageAttachment(
  runtime: Runtime,
  draft: Draft,
  title: string,
  monitor: SaveMonitor,
): Promise<StagedAttachment> {
  if (draft.kind === 'scan') return stagePdf(runtime, draft, title, monitor);
  const sourcePath = draft.pages[0].source.path;
  const bytes = await runtime.services.fileStorage.readBytes(sourcePath);
  return { sourcePath, extension: 'jpg', byteCount: bytes.length };
}
