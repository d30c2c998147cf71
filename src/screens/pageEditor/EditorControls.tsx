import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ModeSwitch } from '../../components/ModeSwitch';
import { PageTools } from '../../components/pages/PageTools';
import type { PageSelection } from '../../components/pages/usePageSelection';
import { useShowToast } from '../../components/toast/ToastProvider';
import type { PageMode } from '../../core/model/page';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import { buildDraftHref } from '../../navigation/routes';
import { changeDraftState } from '../../workflows/drafts/draftLifecycle';
import { setAllPageModes, setPageMode } from '../../workflows/drafts/editPages';
import { PageNotice } from './PageNotice';

export function EditorControls({ selection }: { selection: PageSelection }): ReactNode {
  const { draft, page, pageIndex } = selection;
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useShowToast();
  const showError = useShowError();

  function changeMode(mode: PageMode): void {
    setPageMode(runtime, draft.id, page.id, mode).catch(showError);
    const hasOtherModes = draft.pages.some((other) => other !== page && other.mode !== mode);
    if (!hasOtherModes) return showToast(null);
    showToast({
      message: t('pages.mode.changed', {
        pageNumber: pageIndex + 1,
        mode: t(`common.modes.${mode}`),
      }),
      action: {
        label: t('pages.mode.applyToAll'),
        onPress: () => void setAllPageModes(runtime, draft.id, mode).catch(showError),
      },
    });
  }

  function openReview(): void {
    // A toast's action must not change the pages during a save.
    showToast(null);
    changeDraftState(runtime, draft.id, 'reviewing').catch(showError);
    router.navigate(buildDraftHref(draft.id, 'review'));
  }

  return (
    <>
      <PageNotice selection={selection} />
      <ModeSwitch mode={page.mode} onChange={changeMode} />
      <PageTools selection={selection} />
      <Button label={t('common.next')} onPress={openReview} />
    </>
  );
}
