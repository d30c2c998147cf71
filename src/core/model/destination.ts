import { z } from 'zod';
import { propertyTypeSchema } from './property';

export const LINK_PATH_FORMATS = ['shortest', 'relative', 'absolute'] as const;

/** Directories are paths from the Destination's root, without outer slashes. The root is "". */
const vaultSettingsSchema = z.object({
  isVault: z.boolean(),
  /** The candidate that the other values were read from. Null in a plain directory. */
  settingsDirectory: z.string().nullable(),
  settingsDirectoryCandidates: z.array(z.string()),
  /** Paths of the settings files that exist but gave no values, so that defaults apply. */
  unreadableSettingsPaths: z.array(z.string()),
  /** "." and paths that start with "./" are relative to the note's directory. */
  attachmentDirectory: z.string(),
  noteDirectory: z.string(),
  /** When true, the directory of the previous note takes precedence over `noteDirectory`. */
  isNoteDirectoryLastUsed: z.boolean(),
  linkStyle: z.enum(['wiki', 'markdown']),
  linkPathFormat: z.enum(LINK_PATH_FORMATS),
  templateDirectories: z.array(z.string()),
  /** The Moment formats of `{{date}}` and `{{time}}`. */
  dateFormat: z.string(),
  timeFormat: z.string(),
  /** Keyed by the lower-case property name. */
  propertyTypes: z.record(z.string(), propertyTypeSchema),
});
export type VaultSettings = z.infer<typeof vaultSettingsSchema>;

const vaultOverridesSchema = vaultSettingsSchema
  .pick({
    settingsDirectory: true,
    attachmentDirectory: true,
    noteDirectory: true,
    linkStyle: true,
    linkPathFormat: true,
    templateDirectories: true,
  })
  .partial();
export type VaultOverrides = z.infer<typeof vaultOverridesSchema>;

export const destinationSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  bookmark: z.string(),
  isAccessLost: z.boolean(),
  lastVerifiedAt: z.string(),
  detectedSettings: vaultSettingsSchema,
  /** The user's choices, kept apart so that reading the settings again cannot replace them. */
  overrides: vaultOverridesSchema,
});
export type Destination = z.infer<typeof destinationSchema>;

export const DEFAULT_SETTINGS_DIRECTORY = '.obsidian';

/** What applies in a vault whose settings files are absent or unreadable. */
export const DEFAULT_VAULT_SETTINGS: VaultSettings = {
  isVault: true,
  settingsDirectory: DEFAULT_SETTINGS_DIRECTORY,
  settingsDirectoryCandidates: [DEFAULT_SETTINGS_DIRECTORY],
  unreadableSettingsPaths: [],
  attachmentDirectory: '',
  noteDirectory: '',
  isNoteDirectoryLastUsed: false,
  linkStyle: 'wiki',
  linkPathFormat: 'shortest',
  templateDirectories: [],
  dateFormat: 'YYYY-MM-DD',
  timeFormat: 'HH:mm',
  propertyTypes: {},
};

export const PLAIN_DIRECTORY_SETTINGS: VaultSettings = {
  ...DEFAULT_VAULT_SETTINGS,
  isVault: false,
  settingsDirectory: null,
  settingsDirectoryCandidates: [],
  attachmentDirectory: '.',
  linkStyle: 'markdown',
  linkPathFormat: 'relative',
};
