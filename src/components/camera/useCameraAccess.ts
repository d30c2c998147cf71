import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useShowError } from '../../hooks/useShowError';
import { useServices } from '../../services/ServicesContext';

export type CameraAccess = 'undetermined' | 'granted' | 'denied';

/** After a denial, access is checked again each time that the user returns to the app. */
export function useCameraAccess(): { access: CameraAccess; requestAccess(): Promise<boolean> } {
  const { camera } = useServices();
  const showError = useShowError();
  const [access, setAccess] = useState<CameraAccess>('undetermined');
  const isRequestingRef = useRef(false);

  const requestAccess = useCallback(async () => {
    isRequestingRef.current = true;
    try {
      const isGranted = await camera.requestAccess();
      setAccess(isGranted ? 'granted' : 'denied');
      return isGranted;
    } finally {
      isRequestingRef.current = false;
    }
  }, [camera]);

  useEffect(() => {
    if (access !== 'denied') return;
    let hasLeftApp = false;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && hasLeftApp) requestAccess().catch(showError);
      // A request itself pauses the activity on Android, which must not cause the next request.
      hasLeftApp = appState !== 'active' && !isRequestingRef.current;
    });
    return () => subscription.remove();
  }, [access, requestAccess, showError]);

  return { access, requestAccess };
}
