import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BUTTON_HEIGHT, spacing } from '../../theme/metrics';
import { ProgressBar, type ProgressBarProps } from '../ProgressBar';
import { TextButton } from '../TextButton';

interface SaveProgressRowProps extends ProgressBarProps {
  onCancel?(): void;
}

/** It replaces the Save button. Cancel is at the side, so a double tap on Save does not press it. */
export function SaveProgressRow({ onCancel, ...progressProps }: SaveProgressRowProps): ReactNode {
  const { t } = useTranslation();
  // Locking the screen would pause the save.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <ProgressBar {...progressProps} />
      </View>
      {onCancel && <TextButton label={t('common.cancel')} onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: BUTTON_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  progress: { flex: 1 },
});
