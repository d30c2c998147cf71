import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DestinationSheet } from '../../components/destinations/DestinationSheet';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollColumn } from '../../components/ScrollColumn';
import { Sheet } from '../../components/sheet/Sheet';
import { useSheet } from '../../components/sheet/useSheet';
import type { Draft } from '../../core/model/draft';
import { useDestination } from '../../hooks/useDestination';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useLastKnownRecord } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import { describeFailure } from '../../i18n/describeFailure';
import { SIDE_PANEL_WIDTH } from '../../theme/metrics';
import { assignDraftDestination } from '../../workflows/destinations/assignDraftDestination';
import { NotFoundScreen } from '../notFound/NotFoundScreen';
import { NotePreview } from './NotePreview';
import { ReviewContent } from './ReviewContent';
import { useReview } from './useReview';

function DraftReview({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showError = useShowError();
  const isWideLayout = useIsWideLayout();
  const destination = useDestination(draft.destinationId);
  const { value: review, failure, reloadValue } = useReview(draft);
  const destinationSheet = useSheet();
  const previewSheet = useSheet();
  useEffect(() => runtime.pageQueue.prioritizeDraft(draft.id), [runtime, draft.id]);

  return (
    <Screen
      sidePanelWidth={isWideLayout ? SIDE_PANEL_WIDTH : 0}
      header={
        <ScreenHeader
          title={t('review.title')}
          subtitle={destination?.displayName}
          hasDivider={isWideLayout}
          onTitlePress={
            destination && draft.state !== 'saving' ? destinationSheet.openSheet : undefined
          }
          trailing={
            <IconButton
              icon="reader-outline"
              accessibilityLabel={t('review.preview.action')}
              isDisabled={!review}
              onPress={previewSheet.openSheet}
            />
          }
        />
      }
    >
      {review && <ReviewContent review={review} />}
      {!review && !failure && <LoadingState message={t('review.preparing')} />}
      {failure && (
        <ScrollColumn>
          <ErrorState
            title={t('review.failedToLoad')}
            message={describeFailure(t, failure)}
            onRetry={reloadValue}
          />
        </ScrollColumn>
      )}
      <DestinationSheet
        {...destinationSheet.visibility}
        destinationId={draft.destinationId}
        onSelect={(destinationId) =>
          void assignDraftDestination(runtime, draft.id, destinationId).catch(showError)
        }
      />
      <Sheet {...previewSheet.visibility} title={t('review.preview.action')}>
        {review && <NotePreview review={review} />}
      </Sheet>
    </Screen>
  );
}

export function ReviewScreen(): ReactNode {
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  const draft = useLastKnownRecord(useRuntime().stores.drafts, draftId);
  return draft?.pages.length ? <DraftReview draft={draft} /> : <NotFoundScreen />;
}
