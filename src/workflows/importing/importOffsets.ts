import type { Draft } from '../../core/model/draft';
import type { InputFile } from '../../services/inputFile';

function getImportOffset({ importOffsets }: Draft, { resumeKey }: InputFile): number {
  return resumeKey === undefined ? 0 : (importOffsets?.[resumeKey] ?? 0);
}

/** The index of the first page of `file` that no Draft has received. */
export function findNextPageIndex(drafts: Draft[], file: InputFile): number {
  return Math.max(0, ...drafts.map((draft) => getImportOffset(draft, file)));
}

/** The Draft that an interrupted import of `files` has started. */
export function findInterruptedDraft(drafts: Draft[], files: InputFile[]): Draft | undefined {
  return drafts.find((draft) => files.some((file) => getImportOffset(draft, file) > 0));
}

/** It belongs in the write that adds the page, so that a kill cannot separate the two. */
export function advanceImportOffset(
  draft: Draft,
  { resumeKey }: InputFile,
  pageIndex: number,
): Draft {
  if (resumeKey === undefined) return draft;
  return { ...draft, importOffsets: { ...draft.importOffsets, [resumeKey]: pageIndex + 1 } };
}
