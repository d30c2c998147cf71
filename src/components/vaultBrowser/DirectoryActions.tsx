import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { spacing } from '../../theme/metrics';
import { Button } from '../Button';

interface DirectoryActionsProps {
  onCreate(): void;
  onConfirm(): void;
}

/** One row in a wide window, which leaves room for the list on a phone in landscape. */
export function DirectoryActions({ onCreate, onConfirm }: DirectoryActionsProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  return (
    <View style={[styles.actions, isWide && styles.row]}>
      <Button
        label={t('destinations.browser.newDirectory')}
        icon="add"
        tone="quiet"
        onPress={onCreate}
        style={isWide && styles.rowButton}
      />
      <Button
        label={t('destinations.browser.confirm')}
        onPress={onConfirm}
        style={isWide && styles.rowButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md },
  row: { flexDirection: 'row' },
  rowButton: { flex: 1 },
});
