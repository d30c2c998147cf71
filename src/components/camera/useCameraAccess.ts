import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/ServicesContext';

export type CameraAccess = 'undetermined' | 'granted' | 'denied';

/**
 * Requests access once `canRequest` is true, and calls `onInitialGrant` if that request succeeds.
 * After a denial, it checks again each time that the user returns to the app.
 */
export function useCameraAccess(canRequest = true, onInitialGrant?: () => void): CameraAccess {
  const { camera } = useServices();
  const [access, setAccess] = useState<CameraAccess>('undetermined');

  const applyResult = useEffectEvent((isGranted: boolean) => {
    setAccess(isGranted ? 'granted' : 'denied');
    if (isGranted && access === 'undetermined') onInitialGrant?.();
  });

  useEffect(() => {
    if (!canRequest) return;
    let isSubscribed = true;
    let isDenied = false;
    let hasLeftWhileDenied = false;

    async function requestAccess(): Promise<void> {
      // A request itself pauses the activity on Android, which must not cause the next request.
      isDenied = false;
      const isGranted = await camera.requestAccess().catch(() => false);
      isDenied = !isGranted;
      if (isSubscribed) applyResult(isGranted);
    }

    void requestAccess();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && hasLeftWhileDenied) void requestAccess();
      hasLeftWhileDenied = appState !== 'active' && isDenied;
    });
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  }, [camera, canRequest]);

  return access;
}
