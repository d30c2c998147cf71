import type { VaultSettings } from '../model/destination';
import { encodeLinkTarget, escapeMarkdown } from '../note/inertText';
import { computeRelativePath, getEntryName, getParentPath } from './vaultPath';

interface LinkPaths {
  attachmentPath: string;
  notePath: string;
  /** True when a file in another directory has the attachment's name. */
  isAttachmentNameShared?: boolean;
}

/** A wiki link has no escape for these. Existing directories can have them in their names. */
const WIKI_LINK_SYNTAX_PATTERN = /[#^|[\]<>:]|%%/;

function selectLinkPath(settings: VaultSettings, paths: LinkPaths): string {
  if (settings.linkPathFormat === 'relative') {
    const relativePath = computeRelativePath(getParentPath(paths.notePath), paths.attachmentPath);
    // Without a leading dot, the same path can also match from the vault root.
    const isAmbiguous = paths.isAttachmentNameShared && !relativePath.startsWith('../');
    return isAmbiguous ? `./${relativePath}` : relativePath;
  }
  const isBareName =
    settings.linkPathFormat === 'shortest' &&
    settings.linkStyle === 'wiki' &&
    !paths.isAttachmentNameShared;
  return isBareName ? getEntryName(paths.attachmentPath) : paths.attachmentPath;
}

export function formatEmbedLink(settings: VaultSettings, paths: LinkPaths): string {
  const linkPath = selectLinkPath(settings, paths).normalize('NFC');
  if (settings.linkStyle === 'wiki' && !WIKI_LINK_SYNTAX_PATTERN.test(linkPath)) {
    return `![[${linkPath}]]`;
  }
  const target = encodeLinkTarget(linkPath);
  // Editors other than Obsidian show an embedded PDF as a broken image.
  const isEmbeddable = settings.isVault || !linkPath.endsWith('.pdf');
  return isEmbeddable ? `![](${target})` : `[${escapeMarkdown(getEntryName(linkPath))}](${target})`;
}
