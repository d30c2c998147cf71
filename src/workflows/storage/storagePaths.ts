import type { Filing } from '../../core/model/filing';
import type { Page } from '../../core/model/page';

/** Each of these directories of private storage has one subdirectory for each id. */
export type OwnerKind = 'pages' | 'saves' | 'markups' | 'diagrams' | 'filings';

/** Files that exist for one share or display. It is emptied at launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

/** Android's receiving app reads the file after the sheet closes, so it stays until the next share. */
export const SHARE_DIRECTORY = `${TEMPORARY_DIRECTORY}/share`;

const OUTPUT_FILE_NAMES = {
  encoded: 'page.bin',
  preview: 'preview.jpg',
  thumbnail: 'thumbnail.jpg',
};
type OutputKind = keyof typeof OUTPUT_FILE_NAMES;

export function buildOwnerDirectory(ownerKind: OwnerKind, id: string): string {
  return `${ownerKind}/${id}`;
}

export function buildSourcePath(pageId: string): string {
  return `${buildOwnerDirectory('pages', pageId)}/source.jpg`;
}

/** Each processing step writes into a new directory, so an image's path changes with its pixels. */
export function buildRevisionDirectory(pageId: string, revision: string): string {
  return `${buildOwnerDirectory('pages', pageId)}/${revision}`;
}

export function buildRecognitionPath(pageId: string, revision: string): string {
  return `${buildRevisionDirectory(pageId, revision)}/recognition.json`;
}

export function buildOutputPath(pageId: string, revision: string, kind: OutputKind): string {
  return `${buildRevisionDirectory(pageId, revision)}/${OUTPUT_FILE_NAMES[kind]}`;
}

/** Null until the page has been rendered. After an edit it is the stale file, until the next one. */
export function findOutputPath(page: Page, kind: OutputKind): string | null {
  return page.output && buildOutputPath(page.id, page.output.revision, kind);
}

export function buildFilingTextPath(filingId: string): string {
  return `${buildOwnerDirectory('filings', filingId)}/text.txt`;
}

export function findFilingThumbnailPath({ id, attachmentPath }: Filing): string | null {
  return attachmentPath === null ? null : `${buildOwnerDirectory('filings', id)}/thumbnail.jpg`;
}
