import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { contentColumn, radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

const ENTRY_OFFSET = 96;
const CLOSE_DRAG_DISTANCE = 80;

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  children?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** For children with their own virtualized list: the sheet is tall and does not scroll. */
  hasList?: boolean;
  onClose(): void;
}

export function SheetPanel({
  title,
  subtitle,
  children,
  footer,
  hasList = false,
  onClose,
}: SheetPanelProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  // In landscape, a phone's keyboard leaves about as much room as the header and the footer take.
  const isContentOnly = useIsShortWindow() && isKeyboardVisible;

  const offsetY = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offsetY.set(withTiming(0, { duration: 220 })), [offsetY]);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => offsetY.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      if (translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
      else offsetY.set(withTiming(0));
    },
  });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        hasList && styles.tallPanel,
        {
          backgroundColor: colors.background,
          paddingBottom: Math.max(bottom, spacing.sm) + spacing.sm,
        },
        offsetStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={[styles.handle, { backgroundColor: colors.border }]} />
          <View style={[styles.header, isContentOnly && styles.hidden]}>
            <View style={styles.fill}>
              <AppText role="heading" variant="heading" numberOfLines={2}>
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="secondary" color="textSecondary">
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {hasList ? (
        <View style={[styles.fill, styles.content]}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer !== undefined && !isContentOnly && (
        <View style={[styles.content, styles.footer]}>{footer}</View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tallPanel: { flexBasis: 660 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  hidden: { display: 'none' },
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingTop: spacing.lg },
});
