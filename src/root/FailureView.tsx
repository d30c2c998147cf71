import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../components/BottomBar';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ScrollColumn } from '../components/ScrollColumn';
import { useTheme } from '../theme/ThemeContext';

interface FailureViewProps {
  onRetry(): void;
  onReturnHome?(): void;
}

/** It needs no navigator, so it also serves when start-up fails. */
export function FailureView({ onRetry, onReturnHome }: FailureViewProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      <ScrollColumn>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t('shell.failure.title')}
          message={t('shell.failure.message')}
        />
      </ScrollColumn>
      <BottomBar hasDivider={false}>
        <Button label={t('common.retry')} onPress={onRetry} />
        {onReturnHome && (
          <Button label={t('shell.returnHome')} tone="quiet" onPress={onReturnHome} />
        )}
      </BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
