import type { Href } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { DiagramDraft } from '../../core/model/diagramDraft';
import type { Draft } from '../../core/model/draft';
import type { Markup } from '../../core/model/markup';
import { getPageStatus, isPagePending } from '../../core/model/pageStatus';
import { useRecords } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { describeFailure } from '../../i18n/describeFailure';
import { buildDraftHref } from '../../navigation/routes';
import { discardDiagramDraft } from '../../workflows/diagram/discardDiagramDraft';
import { discardDraft } from '../../workflows/drafts/discardDraft';
import { discardMarkup } from '../../workflows/markup/discardMarkup';
import type { Runtime } from '../../workflows/runtime';
import { findOutputPath } from '../../workflows/storage/storagePaths';

/** A Draft, Markup or DiagramDraft as Home lists it. */
export interface UnfinishedWork {
  id: string;
  createdAt: string;
  title: string;
  details: string;
  thumbnailPath: string | null;
  status: 'reading' | 'ready' | 'saving' | 'failed' | 'pageFailed' | 'unfinished';
  failureMessage: string | null;
  href: Href;
  discardWork(runtime: Runtime, id: string): Promise<void>;
}

function getDraftStatus({ state, pages }: Draft): UnfinishedWork['status'] {
  if (state === 'failed' || state === 'saving') return state;
  const pageStatuses = pages.map(getPageStatus);
  if (pageStatuses.includes('pending')) return 'reading';
  return pageStatuses.includes('failed') ? 'pageFailed' : 'ready';
}

function describeDraft(t: TFunction, draft: Draft): UnfinishedWork {
  const { id, createdAt, kind, state, pages, edits, failure } = draft;
  // A pending page's output may predate a redaction.
  const firstPage = isPagePending(pages[0]) ? null : pages[0];
  return {
    id,
    createdAt,
    title: edits.title || firstPage?.output?.firstLine || t(`common.untitled.${kind}`),
    details:
      kind === 'scan' ? t('common.pageCount', { count: pages.length }) : t('home.markedUpPhoto'),
    thumbnailPath: firstPage && findOutputPath(firstPage, 'thumbnail'),
    status: getDraftStatus(draft),
    failureMessage: failure && describeFailure(t, failure, kind),
    href: buildDraftHref(id, kind === 'scan' && state === 'editing' ? 'pages' : 'review'),
    discardWork: discardDraft,
  };
}

/** A kept Markup also opens in its editor, because the Draft's image can predate its strokes. */
function describeMarkup(
  t: TFunction,
  { id, createdAt, photo }: Markup,
  drafts: Draft[],
): UnfinishedWork {
  const draft = drafts.find((candidate) => candidate.id === id);
  return {
    id,
    createdAt,
    title: draft?.edits.title || t('home.markedUpPhoto'),
    details: t('common.untitled.markup'),
    thumbnailPath: photo.path,
    status: draft?.state === 'failed' || draft?.state === 'saving' ? draft.state : 'unfinished',
    failureMessage: draft?.failure ? describeFailure(t, draft.failure, draft.kind) : null,
    href: { pathname: '/markup', params: { markupId: id } },
    discardWork: discardMarkup,
  };
}

function describeDiagramDraft(
  t: TFunction,
  { id, createdAt, title, photo, isSaving, failure }: DiagramDraft,
): UnfinishedWork {
  const idleStatus = failure ? 'failed' : 'unfinished';
  return {
    id,
    createdAt,
    title: title || t('common.untitled.diagram'),
    details: t('common.untitled.diagram'),
    thumbnailPath: photo?.path ?? null,
    status: isSaving ? 'saving' : idleStatus,
    failureMessage: failure && describeFailure(t, failure),
    href: { pathname: '/diagram', params: { diagramId: id } },
    discardWork: discardDiagramDraft,
  };
}

/** Newest first. */
export function useUnfinishedWork(): UnfinishedWork[] {
  const { t } = useTranslation();
  const { stores } = useRuntime();
  const drafts = useRecords(stores.drafts).filter(
    ({ state }) => state !== 'capturing' && state !== 'saved',
  );
  const markups = useRecords(stores.markups);
  const diagramDrafts = useRecords(stores.diagramDrafts);
  return [
    ...drafts
      .filter(({ id, pages }) => pages.length > 0 && !markups.some((markup) => markup.id === id))
      .map((draft) => describeDraft(t, draft)),
    ...markups.map((markup) => describeMarkup(t, markup, drafts)),
    ...diagramDrafts.map((diagramDraft) => describeDiagramDraft(t, diagramDraft)),
  ].sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1));
}
