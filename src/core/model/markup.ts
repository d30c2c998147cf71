import { z } from 'zod';
import { storedImageSchema } from './page';

/** `width` and `points` are in pixels of the photo. */
export const strokeSchema = z.object({
  tool: z.enum(['pen', 'highlighter']),
  color: z.string(),
  width: z.number(),
  points: z.array(z.object({ x: z.number(), y: z.number() })).min(1),
});
export type Stroke = z.infer<typeof strokeSchema>;

/**
 * The strokes are in a file, because they can outgrow a record. Keeping a Markup creates a Draft
 * with the same id, and the two are removed together.
 */
export const markupSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  photo: storedImageSchema,
  hasStrokes: z.boolean(),
});
export type Markup = z.infer<typeof markupSchema>;
