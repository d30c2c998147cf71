import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/toast/ToastProvider';
import { convertToFailure, hasErrorCode } from '../core/model/appError';
import { describeFailure } from '../i18n/describeFailure';

/** Returns a rejection handler that shows the error's message as a toast. Cancelling is silent. */
export function useShowError(): (error: unknown) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return useCallback(
    (error) => {
      if (hasErrorCode(error, 'cancelled')) return;
      showToast({ message: describeFailure(t, convertToFailure(error)), isError: true });
    },
    [t, showToast],
  );
}
