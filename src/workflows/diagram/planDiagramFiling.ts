import { format } from 'date-fns/format';
import { renderDiagramMarkdown } from '../../core/diagram/renderDiagramMarkdown';
import type { Destination } from '../../core/model/destination';
import { resolveDestinationNotePath, type DiagramDraft } from '../../core/model/diagramDraft';
import type { StoredImage } from '../../core/model/page';
import { formatEmbedLink } from '../../core/vault/formatEmbedLink';
import { formatFileName } from '../../core/vault/formatFileName';
import {
  resolveAttachmentDirectory,
  resolveVaultSettings,
} from '../../core/vault/resolveVaultSettings';
import { getParentPath } from '../../core/vault/vaultPath';
import type { Runtime } from '../runtime';
import { applyLastNoteDirectory, findLatestFiling } from '../saving/loadFilingContext';
import type { FilePaths } from '../vault/findFreeFileName';

export interface DiagramPlan {
  title: string;
  /** `YYYY-MM-DD`. */
  date: string;
  /** The name of a new note and of the photo, without an extension. */
  fileName: string;
  /** The note to append to, or null for a new note in `noteDirectory`. */
  notePath: string | null;
  noteDirectory: string;
  /** Null when no photo is embedded. */
  photo: StoredImage | null;
  photoDirectory: string;
  renderText(paths: FilePaths): string;
}

export function planDiagramFiling(
  { stores, i18n }: Runtime,
  draft: DiagramDraft,
  destination: Destination,
): DiagramPlan {
  const latestFiling = findLatestFiling(
    stores.filings
      .listRecords()
      .filter(({ kind, destinationId }) => kind === 'diagram' && destinationId === destination.id),
  );
  const settings = applyLastNoteDirectory(resolveVaultSettings(destination), latestFiling);
  const typedTitle = draft.title.trim();
  const title = typedTitle || i18n.t('common.untitled.diagram');
  const date = format(new Date(draft.createdAt), 'yyyy-MM-dd');
  const notePath = resolveDestinationNotePath(draft, destination.id);
  const noteDirectory = notePath === null ? settings.noteDirectory : getParentPath(notePath);
  return {
    title,
    date,
    fileName: formatFileName(stores.settings.getSettings().fileNamePattern, { title, date }),
    notePath,
    noteDirectory,
    photo: draft.isPhotoEmbedded ? draft.photo : null,
    photoDirectory: resolveAttachmentDirectory(settings, noteDirectory),
    renderText: ({ attachmentPath, ...paths }) =>
      renderDiagramMarkdown({
        // A new note has the title in its name.
        heading: notePath === null ? '' : typedTitle,
        diagramSource: draft.diagramSource,
        embedLink: attachmentPath && formatEmbedLink(settings, { ...paths, attachmentPath }),
      }),
  };
}
