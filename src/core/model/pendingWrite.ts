import { z } from 'zod';

/** What a save is about to create in a Destination. It is stored before the first write. */
export const pendingWriteSchema = z.object({ destinationId: z.string() });
export type PendingWrite = z.infer<typeof pendingWriteSchema>;
