import { useCallback } from 'react';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import type { FilePaths } from '../../workflows/vault/findFreeFileName';
import type { Review } from './useReview';

/** The paths that a save under `fileName` would write. Null while they are being checked. */
export function useFilePaths(
  { draft, plan, previewFilePaths }: Review,
  fileName = plan.fileName,
): FilePaths | null {
  const { noteDirectory, pdfDirectory } = plan;
  const extension = draft.kind === 'scan' ? 'pdf' : 'jpg';
  const { value, isLoading } = useAsyncValue(
    useCallback(
      () =>
        previewFilePaths({
          fileName,
          noteDirectory,
          attachment: { directory: pdfDirectory, extension },
        }),
      [previewFilePaths, fileName, noteDirectory, pdfDirectory, extension],
    ),
  );
  return isLoading ? null : value;
}
