import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useShowError } from '../hooks/useShowError';
import { buildRequestPath } from '../navigation/systemLinks';
import { useServices } from '../services/ServicesContext';
import { hasPendingShare } from '../workflows/importing/consumeIncomingShare';

/** Opens the screen for a request that arrives without a link: the Scan intent, or a share. */
export function useSystemRequests(): void {
  const { systemEntry } = useServices();
  const showError = useShowError();

  useEffect(
    () => systemEntry.subscribeToScanRequests(() => router.navigate(buildRequestPath('/capture'))),
    [systemEntry],
  );

  // iOS can refuse the share extension's link, and Android drops it when it restores a killed task.
  useEffect(() => {
    async function openPendingShare(): Promise<void> {
      if (await hasPendingShare(systemEntry)) router.navigate(buildRequestPath('/incoming-share'));
    }
    openPendingShare().catch(showError);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') openPendingShare().catch(showError);
    });
    return () => subscription.remove();
  }, [systemEntry, showError]);
}
