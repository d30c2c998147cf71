import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCameraAccess, type CameraAccess } from '../../components/camera/useCameraAccess';
import { useShowToast } from '../../components/toast/ToastProvider';
import { hasErrorCode } from '../../core/model/appError';
import { useIsMounted } from '../../hooks/useIsMounted';
import { useRuntime } from '../../hooks/useRuntime';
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
  const { cacheCleaner } = useRuntime();
  const showToast = useShowToast();
  const isMounted = useIsMounted();
  const [isAvailable, setIsAvailable] = useState(() => camera.isDocumentScannerAvailable());
  const [status, setStatus] = useState<ScannerStatus>('idle');

  async function scanPages(): Promise<ScannerStatus> {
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

  function openScanner(): void {
    setStatus('scanning');
    void cacheCleaner.retainCopies(scanPages).catch(handleError).then(setStatus);
  }

  const access = useCameraAccess(hasScreenEntered, () => {
    if (shouldOpenAtStart && isAvailable) openScanner();
  });

  return { access, isAvailable, status, openScanner };
}
