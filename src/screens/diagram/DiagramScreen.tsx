import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { usePhotoSource } from '../../components/camera/usePhotoSource';
import { createId } from '../../core/model/id';
import { useLastKnownRecord } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import { discardIfUntouched } from '../../workflows/diagram/discardDiagramDraft';
import { startDiagramDraft } from '../../workflows/diagram/editDiagramDraft';
import { NotFoundScreen } from '../notFound/NotFoundScreen';
import { ConversionView } from './ConversionView';
import { DiagramEditor } from './DiagramEditor';
import { StartView } from './start/StartView';
import { useConversion } from './useConversion';

export function DiagramScreen(): ReactNode {
  const runtime = useRuntime();
  const showError = useShowError();
  const [newDiagramId] = useState(createId);
  const { diagramId = newDiagramId } = useLocalSearchParams<{ diagramId?: string }>();
  const draft = useLastKnownRecord(runtime.stores.diagramDrafts, diagramId);
  const { phase, convertPhoto, cancelConversion } = useConversion(diagramId);
  const { openPhotoSourceSheet, takePhoto, pickPhoto, photoSourceSheets } =
    usePhotoSource(convertPhoto);

  // The next launch repeats a removal that fails here.
  useEffect(
    () => () => void discardIfUntouched(runtime, diagramId).catch(() => undefined),
    [runtime, diagramId],
  );

  if (!draft && diagramId !== newDiagramId) return <NotFoundScreen />;
  return (
    <>
      {phase && (
        <ConversionView phase={phase} photo={draft?.photo ?? null} onCancel={cancelConversion} />
      )}
      {!phase && !draft && (
        <StartView
          onTakePhoto={takePhoto}
          onPickPhoto={pickPhoto}
          onStartFromPhoto={openPhotoSourceSheet}
          onStartFromScratch={() => startDiagramDraft(runtime, diagramId).catch(showError)}
        />
      )}
      {!phase && draft && (
        <DiagramEditor
          draft={draft}
          onTakePhoto={takePhoto}
          onPickPhoto={pickPhoto}
          onConvertAgain={() => convertPhoto().catch(showError)}
        />
      )}
      {photoSourceSheets}
    </>
  );
}
