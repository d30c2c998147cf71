import { z } from 'zod';
import { propertyDataSchema, propertyTypeSchema } from './property';
import { senderSchema } from './sender';

/** A finished save. Its text and thumbnail are files, so start-up reads neither. */
export const filingSchema = z.object({
  /** The id of the Draft or DiagramDraft that was saved. */
  id: z.string(),
  kind: z.enum(['scan', 'markup', 'diagram']),
  destinationId: z.string(),
  title: z.string(),
  savedAt: z.string(),
  /** `YYYY-MM-DD`. */
  documentDate: z.string(),
  /** The PDF or image, from the Destination's root. Null for a diagram without its photo. */
  attachmentPath: z.string().nullable(),
  attachmentByteCount: z.number(),
  notePath: z.string(),
  pageCount: z.number(),
  templatePath: z.string().nullable(),
  properties: z.array(
    z.object({ key: z.string(), type: propertyTypeSchema, value: propertyDataSchema }),
  ),
  total: z.object({ amount: z.number(), currency: z.string().nullable() }).nullable(),
  sender: senderSchema.nullable(),
  /** Which files were no longer in the Destination when the Filing was last opened. */
  missingFiles: z.array(z.enum(['attachment', 'note'])).optional(),
});
export type Filing = z.infer<typeof filingSchema>;
