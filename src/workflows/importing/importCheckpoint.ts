import type { Draft, ImportCheckpoint } from '../../core/model/draft';
import type { Page } from '../../core/model/page';
import type { InputFile } from '../../services/inputFile';

export interface PageOrigin {
  file: InputFile;
  /** Within `file`. */
  pageIndex: number;
}

function listImportedPages(draft: Draft, file: InputFile): ImportCheckpoint['importedPages'] {
  const importedPages = draft.importCheckpoint?.importedPages ?? [];
  return importedPages.filter(({ resumeKey }) => resumeKey === file.resumeKey);
}

/** The indices of the pages of `file` that a Draft has received. A failed page leaves a gap. */
export function listImportedPageIndices(drafts: Draft[], file: InputFile): number[] {
  return drafts
    .flatMap((draft) => listImportedPages(draft, file))
    .map(({ pageIndex }) => pageIndex);
}

/** The Draft that an interrupted import of `files` has started. */
export function findInterruptedDraft(drafts: Draft[], files: InputFile[]): Draft | undefined {
  return drafts.find((draft) => files.some((file) => listImportedPages(draft, file).length > 0));
}

/** The end of `draft`, unless it already has a page that comes later in `files`. */
function findInsertionIndex(
  draft: Draft,
  { file, pageIndex }: PageOrigin,
  files: InputFile[],
): number {
  const laterPages = [
    ...listImportedPages(draft, file).filter((page) => page.pageIndex > pageIndex),
    ...files
      .slice(files.indexOf(file) + 1)
      .flatMap((laterFile) => listImportedPages(draft, laterFile)),
  ];
  const index = draft.pages.findIndex(({ id }) => laterPages.some(({ pageId }) => pageId === id));
  return index === -1 ? draft.pages.length : index;
}

/** Adds `page` together with its checkpoint entry, so that a kill cannot separate the two. */
export function insertImportedPage(
  draft: Draft,
  page: Page,
  origin: PageOrigin,
  { files, isSeparate = false }: { files: InputFile[]; isSeparate?: boolean },
): Draft {
  const pages = [...draft.pages];
  pages.splice(findInsertionIndex(draft, origin, files), 0, page);
  const { resumeKey } = origin.file;
  if (resumeKey === undefined) return { ...draft, pages };
  const importedPages = [
    ...(draft.importCheckpoint?.importedPages ?? []),
    { resumeKey, pageIndex: origin.pageIndex, pageId: page.id },
  ];
  return { ...draft, pages, importCheckpoint: { isSeparate, importedPages } };
}
