import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/toast/ToastProvider';
import { useShowError } from './useShowError';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const showError = useShowError();
  return (text) => {
    if (text.trim() === '') showToast({ message: t('common.noText') });
    else
      Clipboard.setStringAsync(text).then(
        () => showToast({ message: t('common.textCopied') }),
        showError,
      );
  };
}
