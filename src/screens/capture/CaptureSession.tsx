import { useState, type ReactNode } from 'react';
import { ImportingView } from '../../components/importing/ImportingView';
import { useImporter } from '../../components/importing/useImporter';
import { useImportSources } from '../../components/importing/useImportSources';
import { useShowNewDrafts } from '../../components/importing/useShowNewDrafts';
import { useRunWhenFocused } from '../../hooks/useRunWhenFocused';
import { navigateBack } from '../../navigation/routes';
import type { InputFile } from '../../services/inputFile';
import { shouldOfferModeFirst, type CaptureParams } from './captureParams';
import type { CaptureViewProps } from './captureViewProps';
import { PlainCameraView } from './PlainCameraView';
import { ScannerView } from './ScannerView';
import { useCaptureTarget } from './useCaptureTarget';
import { useDocumentScanner } from './useDocumentScanner';

interface CaptureSessionProps {
  params: CaptureParams;
  hasScreenEntered: boolean;
}

/** Captures pages for one target, from the document scanner, the plain camera or an import. */
export function CaptureSession({ params, hasScreenEntered }: CaptureSessionProps): ReactNode {
  const { draftId, setDraftId, title, initialMode, addedPages } = useCaptureTarget(params);
  const [mode, setMode] = useState(initialMode);
  const { runImport, cancelImport, importSheet, ...importState } = useImporter();
  const runWhenFocused = useRunWhenFocused();
  const showNewDrafts = useShowNewDrafts('replace');
  const target = { draftId, pageId: params.pageId, mode };

  /** Leaves for the Page editor unless `draftIds` is empty, and returns whether it does. */
  function finishCapture(draftIds: string[]): boolean {
    if (draftIds.length === 0) return false;
    runWhenFocused(params.draftId === undefined ? () => showNewDrafts(draftIds) : navigateBack);
    return true;
  }

  const scanner = useDocumentScanner({
    hasScreenEntered,
    shouldOpenAtStart: mode !== 'photo' && !shouldOfferModeFirst(params),
    onPages: (files) => runImport({ ...target, files, isCropped: true }).then(finishCapture),
  });

  const { openImportSheet, sourceSheet } = useImportSources(async (files) => {
    finishCapture(await runImport({ ...target, files, hasProgressSheet: true }));
  });

  async function storePhoto(file: InputFile): Promise<void> {
    const draftIds = await runImport({ ...target, files: [file] });
    if (params.pageId !== undefined) finishCapture(draftIds);
    else if (draftIds.length > 0) setDraftId(draftIds[0]);
  }

  function renderView(): ReactNode {
    if (scanner.status === 'importing') {
      return <ImportingView title={title} {...importState} onCancel={cancelImport} />;
    }
    const viewProps: CaptureViewProps = {
      title,
      mode,
      addedPages,
      onModeChange: setMode,
      onImport: openImportSheet,
      onDone: () => finishCapture(draftId === undefined ? [] : [draftId]),
    };
    const needsPlainCamera = mode === 'photo' || !scanner.isAvailable;
    return needsPlainCamera && scanner.access !== 'denied' ? (
      <PlainCameraView
        {...viewProps}
        hasAccess={scanner.access === 'granted'}
        onPhoto={storePhoto}
      />
    ) : (
      <ScannerView {...viewProps} scanner={scanner} />
    );
  }

  return (
    <>
      {renderView()}
      {sourceSheet}
      {importSheet}
    </>
  );
}
