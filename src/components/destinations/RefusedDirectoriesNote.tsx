import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface RefusedDirectoriesNoteProps {
  isInitiallyExpanded?: boolean;
}

/** Android's picker disables these directories, and tells the app only that the user cancelled. */
export function RefusedDirectoriesNote({
  isInitiallyExpanded = false,
}: RefusedDirectoriesNoteProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (Platform.OS === 'ios') return null;
  return (
    <View style={styles.note}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <AppText variant="secondaryStrong" color="accent" style={styles.title}>
          {t('destinations.refusedDirectories.title')}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color="accent" />
      </Touchable>
      {isExpanded && (
        <AppText variant="secondary" color="textSecondary">
          {t('destinations.refusedDirectories.message')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs },
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
