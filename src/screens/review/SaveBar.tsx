import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { TextButton } from '../../components/TextButton';
import { validateFileName } from '../../core/vault/fileName';
import { useChooseDestination } from '../../hooks/useChooseDestination';
import { BUTTON_HEIGHT, spacing } from '../../theme/metrics';
import type { SaveProgress } from '../../workflows/saving/saveProgress';
import { ReviewNotice } from './ReviewNotice';
import type { Review } from './useReview';
import { useSave } from './useSave';

function SaveProgressBar({ phase, completedPageCount, pageCount }: SaveProgress): ReactNode {
  const { t } = useTranslation();
  // Locking the screen would pause the page queue.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <ProgressBar
      label={t(`review.progress.${phase}`, { pageNumber: completedPageCount + 1, pageCount })}
      progress={(completedPageCount + 0.5) / (pageCount + 1)}
    />
  );
}

export function SaveBar({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const { chooseDestination, isChoosing } = useChooseDestination();
  const { progress, startSave, cancelSave } = useSave(review);
  if (progress) {
    return (
      <BottomBar>
        {/* The bar takes the place of Save, so a double tap does not land on Cancel. */}
        <View style={styles.progressRow}>
          <View style={styles.progress}>
            <SaveProgressBar {...progress} />
          </View>
          <TextButton label={t('common.cancel')} onPress={cancelSave} />
        </View>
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

const styles = StyleSheet.create({
  progressRow: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
  },
  progress: { flex: 1 },
});
