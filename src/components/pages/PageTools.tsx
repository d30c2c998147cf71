import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import { buildDraftHref, openCapture } from '../../navigation/routes';
import { deletePage, restorePage } from '../../workflows/drafts/deletePage';
import { rotatePage } from '../../workflows/drafts/editPages';
import { ConfirmSheet } from '../sheet/ConfirmSheet';
import { useSheet } from '../sheet/useSheet';
import { useShowToast } from '../toast/ToastProvider';
import { ToolRow, type Tool } from '../ToolRow';
import type { PageSelection } from './usePageSelection';

/** Rotate, Crop, Redact, Rescan and Delete for the selected page. */
export function PageTools({ selection }: { selection: PageSelection }): ReactNode {
  const { draft, page, pageIndex, selectPage } = selection;
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useShowToast();
  const showError = useShowError();
  const rescanSheet = useSheet();
  const pageNumber = pageIndex + 1;

  const openRescan = (): void => openCapture({ draftId: draft.id, pageId: page.id });

  async function deleteWithUndo(): Promise<void> {
    const deletion = await deletePage(runtime, draft.id, page.id);
    if (!deletion) return;
    showToast({
      message: t('pages.deleted', { pageNumber }),
      action: {
        label: t('common.undo'),
        onPress: () =>
          void restorePage(runtime, deletion).then(() => selectPage(page.id), showError),
      },
    });
  }

  const tools: Tool[] = [
    {
      label: t('pages.tools.rotate'),
      icon: 'refresh-outline',
      onPress: () => void rotatePage(runtime, draft.id, page.id).catch(showError),
    },
    {
      label: t('pages.tools.crop'),
      icon: 'crop-outline',
      onPress: () => router.navigate(buildDraftHref(draft.id, 'crop', page.id)),
    },
    {
      label: t('pages.tools.redact'),
      icon: 'eye-off-outline',
      onPress: () => router.navigate(buildDraftHref(draft.id, 'redact', page.id)),
    },
    {
      label: t('pages.tools.rescan'),
      icon: 'camera-outline',
      onPress: page.redactions.length > 0 ? rescanSheet.openSheet : openRescan,
    },
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      tone: 'error',
      onPress: () => void deleteWithUndo().catch(showError),
    },
  ];

  return (
    <>
      <ToolRow tools={tools} />
      <ConfirmSheet
        {...rescanSheet.visibility}
        title={t('pages.rescan.title', { pageNumber })}
        message={t('pages.rescan.message')}
        confirmLabel={t('pages.rescan.confirm')}
        onConfirm={openRescan}
      />
    </>
  );
}
