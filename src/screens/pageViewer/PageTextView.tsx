import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { ScrollColumn } from '../../components/ScrollColumn';
import { describeFailure } from '../../i18n/describeFailure';
import { spacing } from '../../theme/metrics';
import { SelectableText } from './SelectableText';
import type { PageTextState } from './usePageText';

interface PageTextViewProps {
  state: PageTextState;
  pageNumber: number;
}

export function PageTextView({ state, pageNumber }: PageTextViewProps): ReactNode {
  const { t } = useTranslation();

  function renderState(): ReactNode {
    switch (state.status) {
      case 'ready':
        return (
          <Card style={styles.card}>
            <SelectableText text={state.text} />
          </Card>
        );
      case 'pending':
        return <LoadingState message={t('pages.viewer.reading')} />;
      case 'blank':
        return (
          <EmptyState
            icon="document-outline"
            title={t('pages.viewer.blankTitle')}
            message={t('pages.blankNotice', { pageNumber })}
          />
        );
      case 'noText':
        return (
          <EmptyState
            icon="text-outline"
            title={t('pages.viewer.noText.title')}
            message={t('pages.viewer.noText.message')}
          />
        );
      case 'failed':
        return (
          <ErrorState
            title={t('pages.viewer.failedTitle')}
            message={describeFailure(t, state.failure)}
            onRetry={state.retryReading}
          />
        );
    }
  }

  return (
    <ScrollColumn
      key={pageNumber}
      contentStyle={state.status === 'ready' ? styles.text : styles.message}
    >
      {renderState()}
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  text: { paddingTop: spacing.lg },
  card: { padding: spacing.lg },
  message: { paddingTop: 0, paddingBottom: 0 },
});
