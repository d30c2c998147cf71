import type { Destination, VaultSettings } from '../model/destination';
import { isWritableDirectory, joinPath, normalizePath } from './vaultPath';

export function resolveVaultSettings({
  detectedSettings,
  overrides,
}: Pick<Destination, 'detectedSettings' | 'overrides'>): VaultSettings {
  return {
    ...detectedSettings,
    attachmentDirectory: overrides.attachmentDirectory ?? detectedSettings.attachmentDirectory,
    noteDirectory: overrides.noteDirectory ?? detectedSettings.noteDirectory,
    isNoteDirectoryLastUsed:
      detectedSettings.isNoteDirectoryLastUsed && overrides.noteDirectory === undefined,
    linkStyle: overrides.linkStyle ?? detectedSettings.linkStyle,
    linkPathFormat: overrides.linkPathFormat ?? detectedSettings.linkPathFormat,
    templateDirectories: overrides.templateDirectories ?? detectedSettings.templateDirectories,
  };
}

/** A configured `path` that is hidden or outside the vault falls back to the root. */
export function resolveConfiguredDirectory(path: string): string {
  return isWritableDirectory(path) ? (normalizePath(path) ?? '') : '';
}

export function isRelativeToNote(attachmentDirectory: string): boolean {
  return attachmentDirectory === '.' || attachmentDirectory.startsWith('./');
}

export function resolveAttachmentDirectory(
  { attachmentDirectory }: VaultSettings,
  noteDirectory: string,
): string {
  const baseDirectory = isRelativeToNote(attachmentDirectory) ? noteDirectory : '';
  return resolveConfiguredDirectory(joinPath(baseDirectory, attachmentDirectory));
}
