import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PageSelection } from '../../components/pages/usePageSelection';
import { ActionSheet, type SheetAction } from '../../components/sheet/ActionSheet';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import type { SheetVisibility } from '../../components/sheet/Sheet';
import { useSheet } from '../../components/sheet/useSheet';
import { useShowToast } from '../../components/toast/ToastProvider';
import { MAX_PAGE_COUNT } from '../../core/model/draft';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import { buildDraftHref, returnToHome } from '../../navigation/routes';
import { discardDraft } from '../../workflows/drafts/discardDraft';
import { setAllPageModes } from '../../workflows/drafts/editPages';
import { splitDraft, undoSplit } from '../../workflows/drafts/splitDraft';

interface EditorMenuProps extends SheetVisibility {
  selection: PageSelection;
  onAddPages(): void;
}

export function EditorMenu({ selection, onAddPages, ...visibility }: EditorMenuProps): ReactNode {
  const { draft, page, pageIndex } = selection;
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useShowToast();
  const showError = useShowError();
  const discardSheet = useSheet();
  const pageNumber = pageIndex + 1;
  const pageCount = draft.pages.length;
  const isFull = pageCount >= MAX_PAGE_COUNT;

  async function splitWithUndo(): Promise<void> {
    const newDraftId = await splitDraft(runtime, draft.id, pageIndex);
    showToast({
      message: t('pages.split.result', { count: pageCount - pageIndex }),
      action: {
        label: t('common.undo'),
        onPress: () => void undoSplit(runtime, draft.id, newDraftId).catch(showError),
      },
    });
  }

  function discardAndLeave(): void {
    returnToHome();
    discardDraft(runtime, draft.id).catch(showError);
  }

  const actions: SheetAction[] = [
    {
      icon: 'expand-outline',
      title: t('pages.viewer.open'),
      onPress: () => router.navigate(buildDraftHref(draft.id, 'view', page.id)),
    },
    {
      icon: 'contrast-outline',
      title: t('pages.mode.useForAll', { mode: t(`common.modes.${page.mode}`) }),
      isDisabled: draft.pages.every(({ mode }) => mode === page.mode),
      onPress: () => void setAllPageModes(runtime, draft.id, page.mode).catch(showError),
    },
    {
      icon: 'cut-outline',
      title: t('pages.split.title'),
      subtitle:
        pageIndex === 0 ? t('pages.split.firstPageHint') : t('pages.split.hint', { pageNumber }),
      isDisabled: pageIndex === 0,
      onPress: () => void splitWithUndo().catch(showError),
    },
    {
      icon: 'add-outline',
      title: t('pages.add.title'),
      subtitle: isFull ? t('pages.add.limitReached', { pageCount: MAX_PAGE_COUNT }) : undefined,
      isDisabled: isFull,
      onPress: onAddPages,
    },
    {
      icon: 'trash-outline',
      title: t('pages.discard.action'),
      tone: 'error',
      onPress: discardSheet.openSheet,
    },
  ];

  return (
    <>
      <ActionSheet
        {...visibility}
        title={t('common.moreActions')}
        subtitle={t('common.pagePosition', { pageNumber, pageCount })}
        actions={actions}
      />
      <ConfirmSheet
        {...discardSheet.visibility}
        title={t('pages.discard.title')}
        message={t('home.discard.message')}
        confirmLabel={t('common.discard')}
        onConfirm={discardAndLeave}
      />
    </>
  );
}
