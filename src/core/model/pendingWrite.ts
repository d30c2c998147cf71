import { z } from 'zod';

const pendingFileSchema = z.object({
  directory: z.string(),
  /** Part of the temporary name, and of no other name. Providers can add to either end of it. */
  temporaryMarker: z.string(),
  /** The name with its extension. Null until the temporary file is complete. */
  finalName: z.string().nullable(),
  /**
   * Present only while the rename runs, in which a provider can assign another name. These names
   * resemble `finalName` but existed before, so they are never the save's own.
   */
  foreignNames: z.array(z.string()).optional(),
  /** The private file that was copied. */
  sourcePath: z.string(),
});
export type PendingFile = z.infer<typeof pendingFileSchema>;

/** What a save is about to create in a Destination. Each step is stored before it runs. */
export const pendingWriteSchema = z.object({
  destinationId: z.string(),
  /** Both lists are in creation order. */
  directories: z.array(z.string()),
  files: z.array(pendingFileSchema),
});
export type PendingWrite = z.infer<typeof pendingWriteSchema>;
