import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../hooks/useRuntime';
import { useShowError } from '../hooks/useShowError';
import { refreshAllDestinations } from '../workflows/destinations/refreshDestination';

/** Stops page processing in the background, and reads the vaults' settings again on return. */
export function useAppActivity(): void {
  const runtime = useRuntime();
  const showError = useShowError();
  useEffect(() => {
    runtime.pageQueue.setAppActive(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (appState) => {
      runtime.pageQueue.setAppActive(appState === 'active');
      if (appState === 'active') refreshAllDestinations(runtime).catch(showError);
    });
    return () => subscription.remove();
  }, [runtime, showError]);
}
