import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { SaveProgressRow } from '../../components/saving/SaveProgressRow';
import { validateFileName } from '../../core/vault/fileName';
import { useChooseDestination } from '../../hooks/useChooseDestination';
import { ReviewNotice } from './ReviewNotice';
import type { Review } from './useReview';
import { useSaveDraft } from './useSaveDraft';

export function SaveBar({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const { chooseDestination, isChoosing } = useChooseDestination();
  const { isSaving, progress, startSave, cancelSave } = useSaveDraft(review);
  if (isSaving) {
    const { phase, completedPageCount, pageCount } = progress;
    return (
      <BottomBar>
        <SaveProgressRow
          label={t(`review.progress.${phase}`, {
            pageNumber: completedPageCount + 1,
            count: pageCount,
          })}
          progress={(completedPageCount + 0.5) / (pageCount + 1)}
          onCancel={cancelSave}
        />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      <ReviewNotice review={review} />
      {review.destination ? (
        <Button
          label={review.draft.failure ? t('common.retry') : t('common.save')}
          isDisabled={validateFileName(review.plan.fileName) !== null}
          onPress={startSave}
        />
      ) : (
        <Button
          label={t('destinations.choose')}
          isBusy={isChoosing}
          onPress={() => void chooseDestination()}
        />
      )}
    </BottomBar>
  );
}
