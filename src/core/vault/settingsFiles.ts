import { z } from 'zod';
import {
  DEFAULT_VAULT_SETTINGS,
  LINK_PATH_FORMATS,
  type VaultSettings,
} from '../model/destination';
import type { PropertyType } from '../model/property';
import { isRelativeToNote, resolveConfiguredDirectory } from './resolveVaultSettings';
import { joinPath, normalizePath } from './vaultPath';

// Each parser takes any JSON value. An invalid key falls back alone, and leaves the others intact.

const textSchema = z.string().trim().catch('');
const objectSchema = z.record(z.string(), z.unknown()).catch({});
const linkPathFormatSchema = textSchema.pipe(z.enum(LINK_PATH_FORMATS)).catch('shortest');

const PROPERTY_TYPES_BY_OBSIDIAN_TYPE = new Map<string, PropertyType>([
  ['aliases', 'list'],
  ['checkbox', 'checkbox'],
  ['date', 'date'],
  ['datetime', 'datetime'],
  ['multitext', 'list'],
  ['number', 'number'],
  ['tags', 'tags'],
]);

function parseAttachmentDirectory(path: string): string {
  const slashedPath = path.replace(/\\/g, '/');
  return isRelativeToNote(slashedPath) ? joinPath(slashedPath) : resolveConfiguredDirectory(path);
}

/** An empty or root path configures no directory: it never makes every note a template. */
function parseTemplateDirectories(value: unknown): string[] {
  const path = normalizePath(textSchema.parse(value));
  return path ? [path] : [];
}

function parseAppFile(json: unknown): Partial<VaultSettings> {
  const file = objectSchema.parse(json);
  const newFileLocation = textSchema.parse(file.newFileLocation);
  const newFileDirectory = resolveConfiguredDirectory(textSchema.parse(file.newFileFolderPath));
  return {
    attachmentDirectory: parseAttachmentDirectory(textSchema.parse(file.attachmentFolderPath)),
    noteDirectory: newFileLocation === 'folder' ? newFileDirectory : '',
    isNoteDirectoryLastUsed: newFileLocation === 'current',
    linkStyle: file.useMarkdownLinks === true ? 'markdown' : 'wiki',
    linkPathFormat: linkPathFormatSchema.parse(file.newLinkFormat),
  };
}

function parseTypesFile(json: unknown): Partial<VaultSettings> {
  const obsidianTypes = objectSchema.parse(objectSchema.parse(json).types);
  const entries = Object.entries(obsidianTypes).map(([key, obsidianType]) => [
    key.toLowerCase(),
    PROPERTY_TYPES_BY_OBSIDIAN_TYPE.get(textSchema.parse(obsidianType)) ?? 'text',
  ]);
  return { propertyTypes: Object.fromEntries(entries) };
}

function parseCoreTemplatesFile(json: unknown): Partial<VaultSettings> {
  const file = objectSchema.parse(json);
  return {
    templateDirectories: parseTemplateDirectories(file.folder),
    dateFormat: textSchema.parse(file.dateFormat) || DEFAULT_VAULT_SETTINGS.dateFormat,
    timeFormat: textSchema.parse(file.timeFormat) || DEFAULT_VAULT_SETTINGS.timeFormat,
  };
}

function parseTemplaterFile(json: unknown): Partial<VaultSettings> {
  const file = objectSchema.parse(json);
  return {
    templateDirectories: parseTemplateDirectories(file.templates_folder ?? file.template_folder),
  };
}

export interface SettingsFile {
  /** From the settings directory. */
  path: string;
  /** Returns the same keys for every `json`. */
  parse(json: unknown): Partial<VaultSettings>;
}

export const SETTINGS_FILES: SettingsFile[] = [
  { path: 'app.json', parse: parseAppFile },
  { path: 'types.json', parse: parseTypesFile },
  { path: 'templates.json', parse: parseCoreTemplatesFile },
  { path: 'plugins/templater-obsidian/data.json', parse: parseTemplaterFile },
];
