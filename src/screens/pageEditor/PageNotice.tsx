import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { PageSelection } from '../../components/pages/usePageSelection';
import { getPageStatus } from '../../core/model/pageStatus';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import { retryFailedPages } from '../../workflows/drafts/editPages';

/** Explains why the selected page is flagged, and offers Retry for a failure. */
export function PageNotice({ selection }: { selection: PageSelection }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showError = useShowError();
  const status = getPageStatus(selection.page);
  const pageNumber = selection.pageIndex + 1;

  if (status === 'blank') return <Banner message={t('pages.blankNotice', { pageNumber })} />;
  if (status !== 'failed' && status !== 'textFailed') return null;
  const errorCode = status === 'failed' ? 'pageUnreadable' : 'recognitionFailed';
  return (
    <Banner
      title={t('common.retry')}
      message={t(`errors.${errorCode}`, { pageNumber })}
      tone={status === 'failed' ? 'error' : 'warning'}
      icon="refresh-circle"
      onPress={() => void retryFailedPages(runtime, selection.draft.id).catch(showError)}
    />
  );
}
