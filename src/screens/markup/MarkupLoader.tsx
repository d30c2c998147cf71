import { type ReactNode, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { scheduleOnUI } from 'react-native-worklets';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import type { Markup } from '../../core/model/markup';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useRuntime } from '../../hooks/useRuntime';
import { readStrokes } from '../../workflows/markup/strokeFile';
import { readStoredImage } from '../../workflows/storage/readStoredImage';
import { MarkupEditor } from './MarkupEditor';
import { MarkupHeader } from './MarkupHeader';

/** Shows the editor once the photo and the strokes are read. */
export function MarkupLoader({ markup }: { markup: Markup }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const loadContent = useCallback(
    async () => ({
      storedStrokes: await readStrokes(runtime, markup.id),
      photo: await readStoredImage(runtime.services, markup.photo),
    }),
    [runtime, markup.id, markup.photo],
  );
  const { value: content, failure, reloadValue } = useAsyncValue(loadContent);
  const photo = content?.photo;

  // On the UI thread, the disposal follows any frame that is still queued.
  useEffect(() => {
    const disposePhoto = (): void => {
      'worklet';
      photo?.dispose();
    };
    return () => scheduleOnUI(disposePhoto);
  }, [photo]);

  if (content) return <MarkupEditor markup={markup} {...content} />;
  return (
    <Screen header={<MarkupHeader markupId={markup.id} />}>
      {failure ? (
        <ScrollColumn>
          <ErrorState
            title={t('markup.failure.title')}
            message={t('markup.failure.message')}
            onRetry={reloadValue}
          />
        </ScrollColumn>
      ) : (
        <LoadingState message={t('markup.opening')} />
      )}
    </Screen>
  );
}
