import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useShowError } from '../hooks/useShowError';
import { buildRequestPath } from '../navigation/systemLinks';
import { useServices } from '../services/ServicesContext';
import { hasPendingShare } from '../workflows/importing/consumeIncomingShare';

/** Opens the screen for a request that arrives without a link: the Scan intent, or a share. */
export function useSystemRequests(): void {
  const { systemEntry } = useServices();
  const showError = useShowError();

  // At launch, Home's redirect to onboarding runs one render after its mount, and would replace a
  // screen that was opened earlier. Going through state puts this navigation after it.
  const [requestPath, setRequestPath] = useState<string | null>(null);
  useEffect(() => {
    if (requestPath !== null) router.navigate(requestPath);
  }, [requestPath]);

  useEffect(
    () => systemEntry.subscribeToScanRequests(() => setRequestPath(buildRequestPath('/capture'))),
    [systemEntry],
  );

  // iOS can refuse the share extension's link, and Android drops it when it restores a killed task.
  useEffect(() => {
    async function openPendingShare(): Promise<void> {
      if (await hasPendingShare(systemEntry)) setRequestPath(buildRequestPath('/incoming-share'));
    }
    openPendingShare().catch(showError);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') openPendingShare().catch(showError);
    });
    return () => subscription.remove();
  }, [systemEntry, showError]);
}
