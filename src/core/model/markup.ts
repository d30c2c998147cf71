import { z } from 'zod';
import { storedImageSchema } from './page';

export const markupSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  photo: storedImageSchema,
});
export type Markup = z.infer<typeof markupSchema>;
