import type { InputFile } from '../../services/inputFile';
import type { Runtime } from '../runtime';
import type { ImportRequest } from './decodePages';
import { findInterruptedDraft } from './importCheckpoint';
import { importPages, type ImportResult } from './importPages';
import { isPdfFile } from './listPageSources';
import { replacePage } from './replacePage';

export type FileGrouping = 'combined' | 'separate';

export interface DocumentImportRequest extends Omit<ImportRequest, 'isSeparate'> {
  /** The page of `draftId` to replace. Without it, pages are appended. */
  pageId?: string;
  /** Called when several PDFs would start one new Draft. Null counts as `combined`. */
  requestGrouping?(): Promise<FileGrouping | null>;
}

/** Each PDF is one document, and all images together are one more. */
function splitIntoDocuments(files: InputFile[]): InputFile[][] {
  const imageFiles = files.filter((file) => !isPdfFile(file));
  const pdfDocuments = files.filter(isPdfFile).map((file) => [file]);
  return imageFiles.length > 0 ? [...pdfDocuments, imageFiles] : pdfDocuments;
}

/** A resumed import keeps the grouping that it started with. */
async function shouldSeparateFiles(
  { stores }: Runtime,
  files: InputFile[],
  requestGrouping: DocumentImportRequest['requestGrouping'],
): Promise<boolean> {
  const checkpoint = findInterruptedDraft(stores.drafts.listRecords(), files)?.importCheckpoint;
  if (checkpoint) return checkpoint.isSeparate;
  return files.filter(isPdfFile).length > 1 && (await requestGrouping?.()) === 'separate';
}

async function dispatchImport(
  runtime: Runtime,
  { pageId, requestGrouping, ...request }: DocumentImportRequest,
): Promise<ImportResult> {
  const { draftId, files } = request;
  if (draftId !== undefined && pageId !== undefined) {
    return replacePage(runtime, { ...request, draftId }, pageId);
  }
  const isSeparate =
    draftId === undefined && (await shouldSeparateFiles(runtime, files, requestGrouping));
  if (!isSeparate) return importPages(runtime, request);

  const results: ImportResult[] = [];
  for (const documentFiles of splitIntoDocuments(files)) {
    results.push(await importPages(runtime, { ...request, files: documentFiles, isSeparate }));
  }
  return {
    draftIds: results.flatMap(({ draftIds }) => draftIds),
    importedPageCount: results.reduce((count, result) => count + result.importedPageCount, 0),
    failures: results.flatMap(({ failures }) => failures),
  };
}

/** Imports `request.files` in place of a page, at the end of a Draft, or as new Drafts. */
export function importDocuments(
  runtime: Runtime,
  request: DocumentImportRequest,
): Promise<ImportResult> {
  return runtime.cacheCleaner.retainCopies(() => dispatchImport(runtime, request));
}
