import type { TFunction } from 'i18next';
import type { VaultOverrides, VaultSettings } from '../../core/model/destination';
import { isRelativeToNote } from '../../core/vault/resolveVaultSettings';

export type SettingName = Exclude<keyof VaultOverrides, 'settingsDirectory'>;

function describeDirectory(t: TFunction, path: string): string {
  return path === '' ? t('destinations.values.rootDirectory') : path;
}

function describeAttachmentDirectory(t: TFunction, path: string): string {
  if (!isRelativeToNote(path)) return describeDirectory(t, path);
  const directory = path.slice('./'.length);
  return directory === ''
    ? t('destinations.values.besideNote')
    : t('destinations.values.belowNote', { directory });
}

/** The value of one vault setting, as text for users. */
export function describeSetting(t: TFunction, settings: VaultSettings, name: SettingName): string {
  switch (name) {
    case 'noteDirectory':
      return settings.isNoteDirectoryLastUsed
        ? t('destinations.values.lastUsedDirectory')
        : describeDirectory(t, settings.noteDirectory);
    case 'attachmentDirectory':
      return describeAttachmentDirectory(t, settings.attachmentDirectory);
    case 'templateDirectories':
      return settings.templateDirectories.join(', ') || t('destinations.values.noTemplates');
    case 'linkStyle':
      return t(`destinations.values.linkStyle.${settings.linkStyle}`);
    case 'linkPathFormat':
      return t(`destinations.values.linkPathFormat.${settings.linkPathFormat}`);
  }
}
