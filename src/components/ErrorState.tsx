import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/metrics';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry(): void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="alert-circle-outline" tone="error" title={title} message={message}>
      <Button
        label={t('common.retry')}
        icon="refresh"
        tone="quiet"
        onPress={onRetry}
        style={styles.button}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.xl } });
