import { convertToFailure, hasErrorCode, type Failure } from '../../core/model/appError';
import type { Page, PageMode } from '../../core/model/page';
import type { InputFile } from '../../services/inputFile';
import type { Runtime } from '../runtime';
import { createDetachedPage, removeDetachedPage } from './detachedPage';
import { listImportedPageIndices, type PageOrigin } from './importCheckpoint';
import {
  isPdfFile,
  listPageSources,
  type PageSourceWriter,
  type RequestPassword,
} from './listPageSources';

export interface ImportProgress {
  /** The page that is being decoded, starting at 1. */
  pageNumber: number;
  pageCount: number;
}

export interface ImportRequest {
  /** Without it, the first readable page starts a new Draft. */
  draftId?: string;
  files: InputFile[];
  mode: PageMode;
  /** True for the document scanner's pages. PDF pages always count as cropped. */
  isCropped?: boolean;
  /** True when `files` are one document of an import that gives each PDF its own Draft. */
  isSeparate?: boolean;
  requestPassword?: RequestPassword;
  onProgress?(progress: ImportProgress): void;
  signal?: AbortSignal;
}

export interface PageSource extends PageOrigin {
  writeSource: PageSourceWriter;
}

interface PageSink {
  /** How many more pages fit. */
  getCapacity(): number;
  addPage(page: Page, source: PageSource): Promise<void>;
}

/** The Failure to show for `file`. A code whose message names no file becomes `unreadableFile`. */
export function convertToFileFailure(error: unknown, file: InputFile): Failure {
  const { code } = convertToFailure(error);
  const isGeneric = code === 'unexpected' || code === 'fileMissing';
  return { code: isGeneric ? 'unreadableFile' : code, parameters: { fileName: file.name } };
}

/** Opening all files first gives the page count, and asks for passwords before the long work. */
async function openFiles(
  { services, stores }: Runtime,
  { files, requestPassword, signal }: ImportRequest,
): Promise<{ sources: PageSource[]; failures: Failure[] }> {
  const sources: PageSource[] = [];
  const failures: Failure[] = [];
  for (const file of files) {
    if (signal?.aborted) break;
    try {
      const writers = await listPageSources(services, file, requestPassword);
      const importedIndices = listImportedPageIndices(stores.drafts.listRecords(), file);
      for (const [pageIndex, writeSource] of writers.entries()) {
        if (!importedIndices.includes(pageIndex)) sources.push({ file, pageIndex, writeSource });
      }
    } catch (error) {
      failures.push(convertToFileFailure(error, file));
    }
  }
  return { sources, failures };
}

async function decodeSources(
  runtime: Runtime,
  request: ImportRequest,
  sources: PageSource[],
  { getCapacity, addPage }: PageSink,
): Promise<Failure[]> {
  const { draftId = null, mode, isCropped = false, onProgress, signal } = request;
  const isStopped = (): boolean =>
    signal?.aborted === true || (draftId !== null && !runtime.stores.drafts.findRecord(draftId));
  const failuresByFile = new Map<InputFile, Failure>();
  const pageCount = Math.min(sources.length, getCapacity());
  let addedPageCount = 0;

  for (const [sourceIndex, source] of sources.entries()) {
    const { file, writeSource } = source;
    if (isStopped()) break;
    if (getCapacity() <= 0) {
      const parameters = { omittedPageCount: sources.length - sourceIndex };
      return [...failuresByFile.values(), { code: 'pageLimitExceeded', parameters }];
    }
    onProgress?.({ pageNumber: addedPageCount + 1, pageCount });
    try {
      const page = await createDetachedPage(
        runtime,
        draftId,
        (path) => writeSource(runtime.services.fileStorage.getUri(path)),
        { mode, isSourceCropped: isCropped || isPdfFile(file) },
      );
      addedPageCount++;
      if (isStopped()) await removeDetachedPage(runtime, page.id);
      else await addPage(page, source);
    } catch (error) {
      failuresByFile.set(file, convertToFileFailure(error, file));
      if (hasErrorCode(error, 'diskFull')) break;
    }
  }
  return [...failuresByFile.values()];
}

/**
 * Decodes the pages of `request.files` one at a time into `sink`, and removes the files' cache
 * copies. Resolves to one Failure for each unreadable file, and one for pages that did not fit.
 */
export async function decodePages(
  runtime: Runtime,
  request: ImportRequest,
  sink: PageSink,
): Promise<Failure[]> {
  try {
    const { sources, failures } = await openFiles(runtime, request);
    return [...failures, ...(await decodeSources(runtime, request, sources, sink))];
  } finally {
    for (const { uri } of request.files) await runtime.services.fileStorage.removeCacheCopy(uri);
  }
}
