import type { FilingPlan } from '../../core/filing/buildFilingPlan';
import { renderNote } from '../../core/note/renderNote';
import { formatPageText } from '../../core/ocr/pageText';
import { formatEmbedLink } from '../../core/vault/formatEmbedLink';
import { getEntryName } from '../../core/vault/vaultPath';
import type { Runtime } from '../runtime';
import type { FilePaths } from '../vault/findFreeFileName';
import type { FilingContext } from './loadFilingContext';

function formatAttachmentLink({ vaultSettings, filings }: FilingContext, paths: FilePaths): string {
  const { attachmentPath } = paths;
  if (attachmentPath === null) return '';
  const pathSuffix = `/${getEntryName(attachmentPath)}`.toLowerCase();
  const isFiledElsewhere = filings.some(
    (filing) =>
      filing.attachmentPath !== attachmentPath &&
      filing.attachmentPath?.toLowerCase().endsWith(pathSuffix),
  );
  return formatEmbedLink(vaultSettings, {
    ...paths,
    attachmentPath,
    isAttachmentNameShared: paths.isAttachmentNameShared || isFiledElsewhere,
  });
}

/** The note as Save writes it under `paths`. Review's preview shows the same text. */
export function renderFilingNote(
  { i18n }: Runtime,
  context: FilingContext,
  plan: FilingPlan,
  paths: FilePaths,
): string {
  const { template, vaultSettings, analysis } = context;
  return renderNote({
    template,
    settings: vaultSettings,
    context: { noteName: paths.fileName, now: new Date() },
    properties: plan.properties,
    embedLink: formatAttachmentLink(context, paths),
    pageTexts: analysis.document.pages.map(formatPageText),
    labels: {
      textHeading: i18n.t('common.noteTextHeading'),
      formatPageLabel: (pageNumber) => i18n.t('common.pageNumber', { pageNumber }),
    },
  });
}
