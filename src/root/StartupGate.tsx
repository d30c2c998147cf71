import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, type ReactNode } from 'react';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { useRuntime } from '../hooks/useRuntime';
import { useShowError } from '../hooks/useShowError';
import { fontAssets } from '../theme/typography';
import { startRuntime } from '../workflows/startRuntime';
import { FailureView } from './FailureView';

/** Keeps the splash screen up until the fonts and the stored records are loaded. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const showError = useShowError();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const { isLoading, failure, reloadValue } = useAsyncValue(
    useCallback(async () => {
      if (runtime.stores.drafts.state.getState().isLoaded) return;
      const { backgroundWork } = await startRuntime(runtime);
      backgroundWork.catch(showError);
    }, [runtime, showError]),
  );
  const isReady = !isLoading && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return failure ? <FailureView onRetry={reloadValue} /> : children;
}
