import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSideInsets } from '../hooks/useSideInsets';
import { navigateBack } from '../navigation/routes';
import { MIN_TOUCH_SIZE, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

/** The title and the subtitle each have one line between the buttons. */
const MAX_FONT_SCALE = 1.3;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  leadingAction?: 'back' | 'close';
  onLeadingPress?(): void;
  /** Makes the subtitle a selector. */
  onTitlePress?(): void;
  trailing?: ReactNode;
  hasDivider?: boolean;
}

export function ScreenHeader({
  title,
  subtitle,
  leadingAction = 'back',
  onLeadingPress = navigateBack,
  onTitlePress,
  trailing,
  hasDivider = false,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const sideInsets = useSideInsets(spacing.lg);
  const titles = (
    <>
      <AppText
        role="heading"
        variant="bar"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {title}
      </AppText>
      {subtitle !== undefined && (
        <View style={styles.subtitleRow}>
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.subtitle}
          >
            {subtitle}
          </AppText>
          {onTitlePress && <Icon name="chevron-down" size={12} color="textSecondary" />}
        </View>
      )}
    </>
  );
  return (
    <View
      style={[
        styles.header,
        sideInsets,
        { paddingTop: top + spacing.sm, borderColor: hasDivider ? colors.border : 'transparent' },
      ]}
    >
      <IconButton
        icon={leadingAction === 'back' ? 'chevron-back' : 'close'}
        accessibilityLabel={t(`common.${leadingAction}`)}
        onPress={onLeadingPress}
      />
      {onTitlePress ? (
        <Touchable onPress={() => onTitlePress()} style={styles.titles}>
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
  },
  titles: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  subtitleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  subtitle: { flexShrink: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', gap: spacing.sm },
});
