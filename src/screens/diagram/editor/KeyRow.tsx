import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useSideInsets } from '../../../hooks/useSideInsets';
import { contentColumn, MIN_TOUCH_SIZE, radius, shadows, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import { EDITOR_KEYS, type EditorKey } from './editorKeys';

/** Larger symbols would not fit six keys on a small phone. */
const MAX_SYMBOL_FONT_SCALE = 1.5;

interface KeyRowProps {
  onKeyPress(key: EditorKey): void;
  trailing: ReactNode;
}

export function KeyRow({ onKeyPress, trailing }: KeyRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const sideInsets = useSideInsets(spacing.lg);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const paddingBottom = isKeyboardVisible ? 0 : bottom;
  return (
    <View style={[sideInsets, { paddingBottom, backgroundColor: colors.surfaceVariant }]}>
      <View role="toolbar" style={styles.row}>
        {EDITOR_KEYS.map((key) => (
          <Touchable
            key={key.name}
            aria-label={t(`diagram.keys.${key.name}`)}
            onPress={() => onKeyPress(key)}
            style={[styles.key, { backgroundColor: colors.background }]}
          >
            <AppText
              variant="code"
              maxFontSizeMultiplier={MAX_SYMBOL_FONT_SCALE}
              style={styles.symbol}
            >
              {key.symbol}
            </AppText>
          </Touchable>
        ))}
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...contentColumn, flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm },
  key: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    boxShadow: shadows.raised,
  },
  symbol: { fontSize: 16 },
});
