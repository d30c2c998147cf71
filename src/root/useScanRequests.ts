import { router } from 'expo-router';
import { useEffect } from 'react';
import { buildRequestPath } from '../navigation/systemLinks';
import { useServices } from '../services/ServicesContext';

/** Opens Capture for each run of the Scan intent, as `scannotes://scan` does. */
export function useScanRequests(): void {
  const { systemEntry } = useServices();
  useEffect(
    () => systemEntry.subscribeToScanRequests(() => router.navigate(buildRequestPath('/capture'))),
    [systemEntry],
  );
}
