import type { VaultFiles } from '../../../test/fakes/InMemoryVaultStore';
import { createVaultFixture } from '../../../test/vault/createVaultFixture';
import { AppError } from '../../core/model/appError';
import { DEFAULT_VAULT_SETTINGS, PLAIN_DIRECTORY_SETTINGS } from '../../core/model/destination';
import { resolveAttachmentDirectory } from '../../core/vault/resolveVaultSettings';
import { readVaultSettings } from './readVaultSettings';

function readSettings(files: VaultFiles, destination?: Parameters<typeof readVaultSettings>[1]) {
  return readVaultSettings(createVaultFixture(files).access, destination);
}

function readAppFile(json: unknown) {
  return readSettings({ '.obsidian/app.json': JSON.stringify(json) });
}

describe('settings directory', () => {
  const files = {
    '.obsidian/app.json': '{"attachmentFolderPath":"Desktop"}',
    '.obsidian.mobile/app.json': '{"attachmentFolderPath":"Phone"}',
  };

  it('detects a plain directory when no hidden directory holds settings', async () => {
    const settings = await readSettings({
      '.cache/a.json': '',
      '.trash/app.json': '{}',
      'Templates/a.md': '',
    });
    expect(settings).toEqual(PLAIN_DIRECTORY_SETTINGS);
  });

  it('detects a vault from an empty .obsidian directory', async () => {
    expect(await readSettings({ '.obsidian/': '' })).toEqual(DEFAULT_VAULT_SETTINGS);
  });

  it.each(['core-plugins.json', '.app.json.icloud'])(
    'detects an overridden directory from %s',
    async (fileName) => {
      const settings = await readSettings({ [`.config/${fileName}`]: '' });
      expect(settings).toMatchObject({ isVault: true, settingsDirectory: '.config' });
    },
  );

  it('prefers the candidate whose name contains "mobile"', async () => {
    expect(await readSettings(files)).toMatchObject({
      attachmentDirectory: 'Phone',
      settingsDirectoryCandidates: ['.obsidian.mobile', '.obsidian'],
    });
  });

  it('reads the candidate that the user chose', async () => {
    const overrides = { settingsDirectory: '.obsidian' };
    const settings = await readSettings(files, {
      detectedSettings: DEFAULT_VAULT_SETTINGS,
      overrides,
    });
    expect(settings.attachmentDirectory).toBe('Desktop');
  });
});

describe('values', () => {
  it.each([
    ['', ''],
    ['/', ''],
    ['.', 'Inbox'],
    ['./', 'Inbox'],
    ['./Anhänge/', 'Inbox/Anhänge'],
    ['./../Files', 'Files'],
    ['/Files/2025/ ', 'Files/2025'],
    ['--🗄️ Files--', '--🗄️ Files--'],
    ['../Outside', ''],
    ['./../../Outside', ''],
    ['.obsidian/files', ''],
  ])(
    'resolves attachmentFolderPath %j for a note in Inbox to %j',
    async (attachmentFolderPath, expectedDirectory) => {
      const settings = await readAppFile({ attachmentFolderPath });
      expect(resolveAttachmentDirectory(settings, 'Inbox')).toBe(expectedDirectory);
    },
  );

  it.each([
    ['folder', 'Inbox', false],
    ['root', '', false],
    ['current', '', true],
  ])(
    'maps newFileLocation %j to noteDirectory %j',
    async (newFileLocation, noteDirectory, isNoteDirectoryLastUsed) => {
      const settings = await readAppFile({ newFileLocation, newFileFolderPath: '/Inbox' });
      expect(settings).toMatchObject({ noteDirectory, isNoteDirectoryLastUsed });
    },
  );

  it('reads link settings from a file with a byte order mark, CRLF and trailing spaces', async () => {
    const text = '\ufeff{ \r\n"useMarkdownLinks": true, \r\n"newLinkFormat": "relative" \r\n} \r\n';
    const settings = await readSettings({ '.obsidian/app.json': text });
    expect(settings).toMatchObject({ linkStyle: 'markdown', linkPathFormat: 'relative' });
  });

  it('maps types.json to lower-case keys, and unknown types to text', async () => {
    const text = '{"types":{"Due":"date","people":"multitext","map":"location"}}';
    const settings = await readSettings({ '.obsidian/types.json': text });
    expect(settings.propertyTypes).toEqual({ due: 'date', people: 'list', map: 'text' });
  });

  it('treats an empty format in templates.json as absent', async () => {
    const settings = await readSettings({
      '.obsidian/templates.json': '{"dateFormat":"","timeFormat":"h A"}',
    });
    expect(settings).toMatchObject({ dateFormat: 'YYYY-MM-DD', timeFormat: 'h A' });
  });
});

describe('faults', () => {
  it('keeps valid keys beside a key of the wrong type', async () => {
    const settings = await readAppFile({ attachmentFolderPath: 7, useMarkdownLinks: true });
    expect(settings).toMatchObject({ attachmentDirectory: '', linkStyle: 'markdown' });
  });

  it('falls back to the root and wiki links for invalid JSON, and names the file', async () => {
    expect(await readSettings({ '.obsidian/app.json': '{"useMarkdownLinks":true' })).toEqual({
      ...DEFAULT_VAULT_SETTINGS,
      unreadableSettingsPaths: ['.obsidian/app.json'],
    });
  });

  it('keeps the last known values of only the offloaded file', async () => {
    const detectedSettings = {
      ...DEFAULT_VAULT_SETTINGS,
      attachmentDirectory: 'Files',
      dateFormat: 'L',
    };
    const settings = await readSettings(
      { '.obsidian/.app.json.icloud': '' },
      { detectedSettings, overrides: {} },
    );
    expect(settings).toMatchObject({ attachmentDirectory: 'Files', dateFormat: 'YYYY-MM-DD' });
  });

  it('falls back to defaults when only the settings directory is protected', async () => {
    const vaultStore = createVaultFixture({ '.obsidian/app.json': '{"useMarkdownLinks":true}' });
    vaultStore.beforeCall = ({ path }) => {
      if (path.startsWith('.obsidian')) throw new AppError('accessLost', 'injected fault');
    };
    expect(await readVaultSettings(vaultStore.access)).toMatchObject({
      isVault: true,
      linkStyle: 'wiki',
    });
  });

  it('rejects when the grant is lost while the files are read', async () => {
    const vaultStore = createVaultFixture({ '.obsidian/app.json': '{}' });
    vaultStore.beforeCall = ({ method }) => {
      if (method === 'readFile') vaultStore.isAccessLost = true;
    };
    await expect(readVaultSettings(vaultStore.access)).rejects.toMatchObject({
      code: 'accessLost',
    });
  });
});

describe('template directories', () => {
  it.each(['templates_folder', 'template_folder'])(
    'combines the core directory with the Templater key %s',
    async (key) => {
      const settings = await readSettings({
        '.obsidian/templates.json': '{"folder":"/core"}',
        '.obsidian/plugins/templater-obsidian/data.json': `{"${key}":"Meta/Scripted"}`,
        'Core/': '',
        'Meta/Scripted/': '',
        'Templates/': '',
      });
      expect(settings.templateDirectories).toEqual(['Core', 'Meta/Scripted']);
    },
  );

  it('never uses the root as a template directory', async () => {
    const settings = await readSettings({
      '.obsidian/templates.json': '{"folder":"/"}',
      'a.md': '',
    });
    expect(settings.templateDirectories).toEqual([]);
  });

  it.each(['_templates', '📋 Templates', 'Z-Template', 'Admin/99 - Vorlagen', 'System/模板'])(
    'finds %j when the configured directory is missing',
    async (path) => {
      const settings = await readSettings({
        '.obsidian/templates.json': '{"folder":"Missing"}',
        'Email templates/': '',
        [`${path}/`]: '',
      });
      expect(settings.templateDirectories).toEqual([path]);
    },
  );

  it('lists at most 24 of 500 directories while searching', async () => {
    const vaultStore = createVaultFixture({ '.obsidian/': '' });
    for (let index = 0; index < 500; index++) vaultStore.addFile(`Topic ${index}/a.md`, '');
    await readVaultSettings(vaultStore.access);
    expect(vaultStore.calls.filter(({ method }) => method === 'listDirectory')).toHaveLength(24);
  });
});
