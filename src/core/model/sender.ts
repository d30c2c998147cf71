import { z } from 'zod';

/** What a Filing keeps about its sender, so that the sender's next document can be matched. */
export const senderSchema = z.object({ companyName: z.string().nullable() });
export type Sender = z.infer<typeof senderSchema>;
