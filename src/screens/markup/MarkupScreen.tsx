import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { usePhotoSource } from '../../components/camera/usePhotoSource';
import { createId } from '../../core/model/id';
import { useLastKnownRecord } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import type { InputFile } from '../../services/inputFile';
import { ThemeContext } from '../../theme/ThemeContext';
import { discardMarkupIfUntouched } from '../../workflows/markup/discardMarkup';
import { startMarkup } from '../../workflows/markup/startMarkup';
import { NotFoundScreen } from '../notFound/NotFoundScreen';
import { MarkupLoader } from './MarkupLoader';
import { StartView } from './StartView';

export function MarkupScreen(): ReactNode {
  const runtime = useRuntime();
  const showError = useShowError();
  const [newMarkupId] = useState(createId);
  const { markupId = newMarkupId } = useLocalSearchParams<{ markupId?: string }>();
  const markup = useLastKnownRecord(runtime.stores.markups, markupId);
  const [isOpeningPhoto, setIsOpeningPhoto] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);

  function openPhoto(file: InputFile): Promise<void> {
    controllerRef.current = new AbortController();
    setIsOpeningPhoto(true);
    return startMarkup(runtime, newMarkupId, file, controllerRef.current.signal).finally(() =>
      setIsOpeningPhoto(false),
    );
  }
  const { takePhoto, pickPhoto, photoSourceSheets } = usePhotoSource(openPhoto);

  // A Markup that was opened from Home stays there, also without strokes.
  useEffect(
    () => () => {
      controllerRef.current?.abort();
      discardMarkupIfUntouched(runtime, newMarkupId).catch(showError);
    },
    [runtime, newMarkupId, showError],
  );

  if (!markup && markupId !== newMarkupId) return <NotFoundScreen />;
  return (
    <ThemeContext value="dark">
      {markup && !isOpeningPhoto ? (
        <MarkupLoader key={markup.id} markup={markup} />
      ) : (
        <StartView
          isOpeningPhoto={isOpeningPhoto}
          onTakePhoto={takePhoto}
          onPickPhoto={pickPhoto}
        />
      )}
      {photoSourceSheets}
    </ThemeContext>
  );
}
