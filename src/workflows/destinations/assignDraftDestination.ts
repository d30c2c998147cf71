import type { Runtime } from '../runtime';

/**
 * Typed values are kept. The chosen directories and template are paths in the previous
 * Destination, so they return to their suggested values.
 */
export function assignDraftDestination(
  runtime: Runtime,
  draftId: string,
  destinationId: string | null,
): Promise<void> {
  return runtime.stores.drafts.updateRecord(draftId, (draft) =>
    draft.destinationId === destinationId
      ? draft
      : {
          ...draft,
          destinationId,
          edits: {
            ...draft.edits,
            pdfDirectory: undefined,
            noteDirectory: undefined,
            templatePath: undefined,
          },
        },
  );
}
