import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MessageScreen } from '../../components/MessageScreen';
import { ModeSwitch } from '../../components/ModeSwitch';
import { OpenSettingsButton } from '../../components/OpenSettingsButton';
import { TextButton } from '../../components/TextButton';
import type { CaptureViewProps } from './captureViewProps';
import { ModePreview } from './ModePreview';
import type { DocumentScanner } from './useDocumentScanner';

/** What shows behind the system's scanner, and after it was cancelled, failed or denied. */
export function ScannerView({
  title,
  mode,
  addedPages,
  scanner,
  onModeChange,
  onImport,
  onDone,
}: CaptureViewProps & { scanner: DocumentScanner }): ReactNode {
  const { t } = useTranslation();
  const isDenied = scanner.access === 'denied';
  const hasFailed = scanner.status === 'failed';
  const isScanning = scanner.status === 'scanning';
  const isBusy = isScanning || scanner.access === 'undetermined';
  const hasPages = addedPages.length > 0;

  function renderContent(): ReactNode {
    if (isDenied) {
      return (
        <EmptyState
          icon="camera-outline"
          title={t('capture.camera.denied.title')}
          message={t('capture.camera.denied.scanMessage')}
        />
      );
    }
    if (!hasFailed) return <ModePreview mode={mode} />;
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('capture.scanFailed.title')}
        message={t('capture.scanFailed.message')}
      />
    );
  }

  return (
    <MessageScreen
      title={title}
      subtitle={hasPages ? t('common.pageCount', { count: addedPages.length }) : undefined}
      trailing={hasPages && <TextButton label={t('common.done')} onPress={onDone} />}
      controls={
        <>
          <ModeSwitch mode={mode} onChange={(nextMode) => !isScanning && onModeChange(nextMode)} />
          {isDenied ? (
            <OpenSettingsButton instructions={t('capture.camera.settingsUnavailable')} />
          ) : (
            <Button
              label={t(hasFailed ? 'common.retry' : 'capture.scan')}
              icon={hasFailed ? 'refresh' : 'scan'}
              isBusy={isBusy}
              onPress={scanner.openScanner}
            />
          )}
          <Button
            label={t(isDenied || hasFailed ? 'capture.importInstead' : 'capture.import')}
            tone="quiet"
            isDisabled={isBusy}
            onPress={onImport}
          />
        </>
      }
    >
      {renderContent()}
    </MessageScreen>
  );
}
