import { convertToFailure, type Failure } from '../../core/model/appError';
import { MAX_PAGE_COUNT, transitionDraft } from '../../core/model/draft';
import { createId } from '../../core/model/id';
import { createPage, type Page, type PageMode } from '../../core/model/page';
import type { InputFile } from '../../services/inputFile';
import type { Runtime } from '../runtime';
import { buildOwnerDirectory, buildSourcePath } from '../storage/storagePaths';
import {
  isPdfFile,
  listPageSources,
  type PageSourceWriter,
  type RequestPassword,
} from './listPageSources';

export interface ImportRequest {
  draftId: string;
  files: InputFile[];
  mode: PageMode;
  /** True for the document scanner's pages. PDF pages always count as cropped. */
  isCropped?: boolean;
  requestPassword?: RequestPassword;
  /** `progress` is 0..1 over all files. */
  onProgress?(progress: number, importedPageCount: number): void;
  /** Aborting keeps the pages that were already imported. */
  signal?: AbortSignal;
}

export interface ImportResult {
  importedPageCount: number;
  /** One for each file that could not be read, and one if the page limit left pages out. */
  failures: Failure[];
}

/** Stores a source image as a page that is not yet in its Draft. */
export async function createDetachedPage(
  runtime: Runtime,
  draftId: string,
  writeSource: PageSourceWriter,
  fields: Pick<Page, 'mode' | 'isSourceCropped'>,
): Promise<Page> {
  const { fileStorage } = runtime.services;
  const id = createId();
  const path = buildSourcePath(id);
  runtime.detachedPages.set(id, draftId);
  const { width, height } = await writeSource(fileStorage.getUri(path));
  if (!runtime.stores.drafts.findRecord(draftId))
    await fileStorage.removeEntry(buildOwnerDirectory('pages', id));
  return createPage({ id, source: { path, width, height }, ...fields });
}

/** Appends the pages of `files` to a Draft in order. An unreadable file does not stop the others. */
export async function importPages(runtime: Runtime, request: ImportRequest): Promise<ImportResult> {
  const { draftId, files, mode, isCropped = false, signal } = request;
  const { drafts } = runtime.stores;
  const isStopped = (): boolean => signal?.aborted === true || !drafts.findRecord(draftId);
  const failures: Failure[] = [];
  let importedPageCount = 0;
  let omittedPageCount = 0;

  async function importFile(file: InputFile, fileIndex: number): Promise<void> {
    const writers = await listPageSources(runtime.services, file, request.requestPassword);
    for (const [pageIndex, writeSource] of writers.entries()) {
      if (isStopped()) return;
      if (drafts.getRecord(draftId).pages.length >= MAX_PAGE_COUNT) {
        omittedPageCount += writers.length - pageIndex;
        return;
      }
      const page = await createDetachedPage(runtime, draftId, writeSource, {
        mode,
        isSourceCropped: isCropped || isPdfFile(file),
      });
      await drafts.updateRecord(draftId, (draft) =>
        transitionDraft({ ...draft, pages: [...draft.pages, page] }, 'editing'),
      );
      importedPageCount++;
      request.onProgress?.(
        (fileIndex + (pageIndex + 1) / writers.length) / files.length,
        importedPageCount,
      );
    }
  }

  for (const [fileIndex, file] of files.entries()) {
    if (isStopped()) break;
    await importFile(file, fileIndex).catch((error: unknown) => {
      failures.push({ code: convertToFailure(error).code, parameters: { fileName: file.name } });
    });
  }
  for (const { uri } of files) await runtime.services.fileStorage.removeCacheCopy(uri);
  if (omittedPageCount > 0)
    failures.push({ code: 'pageLimitExceeded', parameters: { omittedPageCount } });
  return { importedPageCount, failures };
}
