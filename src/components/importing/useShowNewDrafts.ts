import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { buildDraftHref, returnToHome } from '../../navigation/routes';
import { useShowToast } from '../toast/ToastProvider';

/** The returned function opens one Draft in the Page editor, and shows several on Home. */
export function useShowNewDrafts(method: 'push' | 'replace'): (draftIds: string[]) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (draftIds) => {
    if (draftIds.length === 1) router[method](buildDraftHref(draftIds[0], 'pages'));
    if (draftIds.length > 1) {
      showToast({ message: t('capture.grouping.result', { count: draftIds.length }) });
      returnToHome();
    }
  };
}
