import { parseArgs } from 'node:util';
import { convertToFailure } from '../../src/core/model/appError';
import type { VaultSettings } from '../../src/core/model/destination';
import { formatLocalDate } from '../../src/core/model/localDate';
import type { PropertyDefinition } from '../../src/core/model/property';
import { DEFAULT_SETTINGS } from '../../src/core/model/settings';
import { renderNote } from '../../src/core/note/renderNote';
import type { Template } from '../../src/core/template/template';
import { listPropertyDefinitions } from '../../src/core/template/templateProperties';
import { formatEmbedLink } from '../../src/core/vault/formatEmbedLink';
import { formatFileName } from '../../src/core/vault/formatFileName';
import { resolveAttachmentDirectory } from '../../src/core/vault/resolveVaultSettings';
import { joinPath } from '../../src/core/vault/vaultPath';
import { describeFailure } from '../../src/i18n/describeFailure';
import { createI18n } from '../../src/i18n/i18n';
import { listTemplates } from '../../src/workflows/vault/listTemplates';
import { readTemplate } from '../../src/workflows/vault/readTemplate';
import { readVaultSettings } from '../../src/workflows/vault/readVaultSettings';
import { diskVaultStore } from '../node/diskVaultStore';

interface TemplateReport {
  path: string;
  properties: Pick<PropertyDefinition, 'key' | 'type'>[];
  /** Null when the template is unusable. `error` is then the user's message. */
  renderedNote: string | null;
  error?: string;
}

interface VaultReport extends Pick<
  VaultSettings,
  'isVault' | 'attachmentDirectory' | 'noteDirectory' | 'linkStyle'
> {
  templates: TemplateReport[];
}

/** Renders the note of a scan from today in which nothing was recognized. */
function describeTemplate(template: Template, settings: VaultSettings): TemplateReport {
  const now = new Date();
  const noteName = formatFileName(DEFAULT_SETTINGS.fileNamePattern, {
    title: 'Scan',
    date: formatLocalDate(now),
  });
  const context = { noteName, now };
  const { noteDirectory } = settings;
  const embedLink = formatEmbedLink(settings, {
    attachmentPath: joinPath(
      resolveAttachmentDirectory(settings, noteDirectory),
      `${noteName}.pdf`,
    ),
    notePath: joinPath(noteDirectory, `${noteName}.md`),
  });
  const labels = { textHeading: '', formatPageLabel: String };
  return {
    path: template.path,
    properties: listPropertyDefinitions(template, settings, context).map(({ key, type }) => ({
      key,
      type,
    })),
    renderedNote: renderNote({
      template,
      settings,
      context,
      properties: [],
      embedLink,
      pageTexts: [],
      labels,
    }),
  };
}

export async function inspectVault(directory: string): Promise<VaultReport> {
  const vault = { vaultStore: diskVaultStore, bookmark: directory };
  const settings = await readVaultSettings(vault);
  const templates: TemplateReport[] = [];
  for (const { path } of await listTemplates(vault, settings)) {
    try {
      templates.push(describeTemplate(await readTemplate(vault, path), settings));
    } catch (error) {
      const message = describeFailure(createI18n('en').t, convertToFailure(error));
      templates.push({ path, properties: [], renderedNote: null, error: message });
    }
  }
  const { isVault, noteDirectory, linkStyle } = settings;
  const attachmentDirectory = resolveAttachmentDirectory(settings, noteDirectory);
  return { isVault, attachmentDirectory, noteDirectory, linkStyle, templates };
}

export async function runInspectVault(commandArguments: string[]): Promise<void> {
  const { positionals } = parseArgs({ args: commandArguments, allowPositionals: true });
  if (positionals.length === 0) throw new Error('Usage: inspect-vault DIRECTORY...');
  for (const directory of positionals) console.log(JSON.stringify(await inspectVault(directory)));
}
