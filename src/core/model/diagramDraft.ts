import { z } from 'zod';
import { failureSchema } from './appError';
import { storedImageSchema } from './page';
import { pendingWriteSchema } from './pendingWrite';

const INITIAL_DIAGRAM_SOURCE = 'flowchart TD\n  A[Start]';

/** How far the photo could be converted. Each value has its own advice in the editor. */
const conversionOutcomeSchema = z.enum([
  'converted',
  'labelsOnly',
  'noAnswer',
  'noText',
  'tooMuchText',
  'recognitionFailed',
]);
export type ConversionOutcome = z.infer<typeof conversionOutcomeSchema>;

export const diagramDraftSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  /** Empty until the user types one. */
  title: z.string(),
  photo: storedImageSchema.nullable(),
  isPhotoEmbedded: z.boolean(),
  diagramSource: z.string(),
  /** Null without a conversion, and once the user has dismissed the advice. */
  conversionOutcome: conversionOutcomeSchema.nullable(),
  /** Null follows the active Destination. */
  destinationId: z.string().nullable(),
  /** The existing note of that Destination to append to, or null for a new note. */
  destinationNotePath: z.string().nullable(),
  isSaving: z.boolean(),
  failure: failureSchema.nullable(),
  pendingWrite: pendingWriteSchema.nullable(),
});
export type DiagramDraft = z.infer<typeof diagramDraftSchema>;

export function createDiagramDraft(fields: Pick<DiagramDraft, 'id' | 'createdAt'>): DiagramDraft {
  return {
    ...fields,
    title: '',
    photo: null,
    isPhotoEmbedded: true,
    diagramSource: INITIAL_DIAGRAM_SOURCE,
    conversionOutcome: null,
    destinationId: null,
    destinationNotePath: null,
    isSaving: false,
    failure: null,
    pendingWrite: null,
  };
}

export function hasInitialSource({ diagramSource }: DiagramDraft): boolean {
  return ['', INITIAL_DIAGRAM_SOURCE].includes(diagramSource.trim());
}

export function isDiagramDraftUntouched(draft: DiagramDraft): boolean {
  const hasSaveStarted = draft.isSaving || draft.failure !== null;
  return hasInitialSource(draft) && draft.photo === null && draft.title === '' && !hasSaveStarted;
}

/** The picked note applies only in the Destination in which it was picked. */
export function resolveDestinationNotePath(
  draft: DiagramDraft,
  destinationId: string,
): string | null {
  return draft.destinationId === destinationId ? draft.destinationNotePath : null;
}
