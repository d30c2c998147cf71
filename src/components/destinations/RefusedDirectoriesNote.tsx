import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';

/** Android's picker disables these directories, and tells the app only that the user cancelled. */
export function RefusedDirectoriesNote(): ReactNode {
  const { t } = useTranslation();
  if (Platform.OS === 'ios') return null;
  return (
    <AppText variant="secondary" color="textSecondary" style={styles.note}>
      {t('destinations.refusedDirectories')}
    </AppText>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.xs } });
