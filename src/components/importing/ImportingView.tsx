import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import type { ImportProgress } from '../../workflows/importing/decodePages';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { MessageScreen } from '../MessageScreen';
import { ImportProgressBar } from './ImportProgressBar';

interface ImportingViewProps {
  title: string;
  progress: ImportProgress | null;
  /** The import's sheet shows the progress instead, once a question has opened it. */
  isSheetVisible: boolean;
  onCancel(): void;
}

/** An import's progress as a whole screen. Closing the screen lets the import finish. */
export function ImportingView({
  title,
  progress,
  isSheetVisible,
  onCancel,
}: ImportingViewProps): ReactNode {
  const { t } = useTranslation();
  if (isSheetVisible) return <MessageScreen title={title} />;
  return (
    <MessageScreen
      title={title}
      controls={<Button label={t('common.cancel')} tone="neutral" onPress={onCancel} />}
    >
      <EmptyState
        icon="documents-outline"
        title={t('capture.progress.title')}
        message={t('capture.progress.message')}
      >
        <View style={styles.progress}>
          <ImportProgressBar progress={progress} />
        </View>
      </EmptyState>
    </MessageScreen>
  );
}

const styles = StyleSheet.create({
  progress: { width: '100%', maxWidth: 260, marginTop: spacing.sm },
});
