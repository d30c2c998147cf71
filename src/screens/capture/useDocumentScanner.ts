import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCameraAccess, type CameraAccess } from '../../components/camera/useCameraAccess';
import { useShowToast } from '../../components/toast/ToastProvider';
import { hasErrorCode } from '../../core/model/appError';
import { useIsMounted } from '../../hooks/useIsMounted';
import { useShowError } from '../../hooks/useShowError';
import type { InputFile } from '../../services/inputFile';
import { useServices } from '../../services/ServicesContext';
import { joinDocumentScan } from '../../workflows/importing/joinDocumentScan';

type ScannerStatus = 'idle' | 'scanning' | 'importing' | 'failed';

interface DocumentScannerOptions {
  hasScreenEntered: boolean;
  /** Otherwise only camera access is requested at the start. */
  shouldOpenAtStart: boolean;
  /** Resolves to whether the screen is about to close. */
  onPages(files: InputFile[]): Promise<boolean>;
}

export interface DocumentScanner {
  access: CameraAccess;
  isAvailable: boolean;
  status: ScannerStatus;
  openScanner(): void;
}

export function useDocumentScanner({
  hasScreenEntered,
  shouldOpenAtStart,
  onPages,
}: DocumentScannerOptions): DocumentScanner {
  const { t } = useTranslation();
  const { camera } = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  const isMounted = useIsMounted();
  const { access, requestAccess } = useCameraAccess();
  const [isAvailable, setIsAvailable] = useState(() => camera.isDocumentScannerAvailable());
  const [status, setStatus] = useState<ScannerStatus>(shouldOpenAtStart ? 'scanning' : 'idle');

  async function scanPages(): Promise<ScannerStatus> {
    const isGranted = await requestAccess();
    if (!isGranted || !isAvailable || !isMounted()) return 'idle';
    const files = await joinDocumentScan(camera);
    // After a new scan request, the pages belong to the session that replaced this one.
    if (files.length === 0 || !isMounted()) return 'idle';
    setStatus('importing');
    return (await onPages(files)) ? 'importing' : 'idle';
  }

  function handleError(error: unknown): ScannerStatus {
    if (!hasErrorCode(error, 'scannerUnavailable')) return 'failed';
    setIsAvailable(false);
    showToast({ message: t('errors.scannerUnavailable') });
    return 'idle';
  }

  async function runScan(): Promise<void> {
    setStatus(await scanPages().catch(handleError));
  }

  const startSession = useEffectEvent(() => {
    if (shouldOpenAtStart) void runScan();
    else requestAccess().catch(showError);
  });
  useEffect(() => {
    if (hasScreenEntered) startSession();
  }, [hasScreenEntered]);

  return {
    access,
    isAvailable,
    status,
    openScanner: () => {
      setStatus('scanning');
      void runScan();
    },
  };
}
