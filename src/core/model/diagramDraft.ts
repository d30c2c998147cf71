import { z } from 'zod';
import { failureSchema } from './appError';
import { storedImageSchema } from './page';
import { pendingWriteSchema } from './pendingWrite';

export const diagramDraftSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  title: z.string(),
  photo: storedImageSchema.nullable(),
  diagramSource: z.string(),
  /** The existing note to append to, or null for a new note. */
  destinationNotePath: z.string().nullable(),
  failure: failureSchema.nullable(),
  pendingWrite: pendingWriteSchema.nullable(),
});
export type DiagramDraft = z.infer<typeof diagramDraftSchema>;
