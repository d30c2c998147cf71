import { z } from 'zod';

/** Directories are paths from the Destination's root, without outer slashes. The root is "". */
const vaultSettingsSchema = z.object({
  isVault: z.boolean(),
  attachmentDirectory: z.string(),
  noteDirectory: z.string(),
  linkStyle: z.enum(['wiki', 'markdown']),
});
export type VaultSettings = z.infer<typeof vaultSettingsSchema>;

export const destinationSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  bookmark: z.string(),
  isAccessLost: z.boolean(),
  lastVerifiedAt: z.string(),
  detectedSettings: vaultSettingsSchema,
});
export type Destination = z.infer<typeof destinationSchema>;
