import type { FilingPlan } from '../../core/filing/buildFilingPlan';
import { renderNote } from '../../core/note/renderNote';
import { formatPageText } from '../../core/ocr/pageText';
import { formatEmbedLink } from '../../core/vault/formatEmbedLink';
import type { Runtime } from '../runtime';
import type { FilePaths } from '../vault/findFreeFileName';
import type { FilingContext } from './loadFilingContext';

/** The note as Save writes it under `paths`. Review's preview shows the same text. */
export function renderFilingNote(
  { i18n }: Runtime,
  { template, vaultSettings, analysis }: FilingContext,
  plan: FilingPlan,
  paths: FilePaths,
): string {
  const { attachmentPath } = paths;
  return renderNote({
    template,
    settings: vaultSettings,
    context: { noteName: paths.fileName, now: new Date() },
    properties: plan.properties,
    embedLink:
      attachmentPath === null ? '' : formatEmbedLink(vaultSettings, { ...paths, attachmentPath }),
    pageTexts: analysis.document.pages.map(formatPageText),
    labels: {
      textHeading: i18n.t('common.noteTextHeading'),
      formatPageLabel: (pageNumber) => i18n.t('common.pageNumber', { pageNumber }),
    },
  });
}
