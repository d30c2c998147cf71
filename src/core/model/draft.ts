import { z } from 'zod';
import { failureSchema } from './appError';
import { pageSchema } from './page';
import { pendingWriteSchema } from './pendingWrite';
import { propertyDataSchema } from './property';

export const MAX_PAGE_COUNT = 200;

const draftStateSchema = z.enum(['capturing', 'editing', 'reviewing', 'saving', 'saved', 'failed']);
export type DraftState = z.infer<typeof draftStateSchema>;

/**
 * Only what the user typed or chose. Every absent value is derived from the redacted pages each
 * time that it is needed, so a suggestion cannot outlive the text that it came from.
 */
const draftEditsSchema = z.object({
  title: z.string().optional(),
  fileName: z.string().optional(),
  pdfDirectory: z.string().optional(),
  noteDirectory: z.string().optional(),
  /** Null is the choice "No template". */
  templatePath: z.string().nullable().optional(),
  /** Properties that the user added to those of the template. */
  addedKeys: z.array(z.string()).optional(),
  properties: z.record(z.string(), propertyDataSchema),
});
export type DraftEdits = z.infer<typeof draftEditsSchema>;

/** What an import of files with a `resumeKey` has added, so that it can continue after a kill. */
const importCheckpointSchema = z.object({
  /** True when each PDF of the import gets its own Draft. */
  isSeparate: z.boolean(),
  /** `pageIndex` counts within the file. An entry stays when the user deletes its page. */
  importedPages: z.array(
    z.object({ resumeKey: z.string(), pageIndex: z.number(), pageId: z.string() }),
  ),
});
export type ImportCheckpoint = z.infer<typeof importCheckpointSchema>;

export const draftSchema = z.object({
  id: z.string(),
  /** A `markup` Draft has one page, and files that page's source image instead of a PDF. */
  kind: z.enum(['scan', 'markup']),
  /** Null when the Draft was started before any Destination existed. */
  destinationId: z.string().nullable(),
  state: draftStateSchema,
  createdAt: z.string(),
  pages: z.array(pageSchema),
  importCheckpoint: importCheckpointSchema.optional(),
  edits: draftEditsSchema,
  failure: failureSchema.nullable(),
  pendingWrite: pendingWriteSchema.nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

export function createDraft(
  fields: Pick<Draft, 'id' | 'kind' | 'destinationId' | 'createdAt'>,
): Draft {
  return {
    ...fields,
    state: 'capturing',
    pages: [],
    edits: { properties: {} },
    failure: null,
    pendingWrite: null,
  };
}

const NEXT_STATES: Record<DraftState, DraftState[]> = {
  capturing: ['editing'],
  editing: ['reviewing'],
  reviewing: ['editing', 'saving'],
  saving: ['saved', 'failed', 'reviewing'],
  failed: ['saving', 'reviewing', 'editing'],
  saved: [],
};

/** Returns `draft` in `state`, with the previous failure cleared. */
export function transitionDraft(draft: Draft, state: DraftState): Draft {
  if (draft.state === state) return draft;
  if (!NEXT_STATES[draft.state].includes(state)) {
    throw new Error(`Draft ${draft.id} cannot change from state ${draft.state} to ${state}`);
  }
  if (draft.pages.length === 0) {
    throw new Error(`Draft ${draft.id} needs at least 1 page for state ${state}`);
  }
  return { ...draft, state, failure: null };
}
