import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { Icon } from '../../../components/Icon';
import { radius, shadows, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

const CARD_SIZE = { width: 136, height: 168 };
const BADGE_SIZE = 48;

function SketchedFlowchart(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg {...CARD_SIZE}>
      <G
        fill="none"
        stroke={colors.onPaper}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M41 21q26-3 55-1q2 12 0 25q-28 2-54 0q-2-12 0-27M68 64q14 9 25 20q-12 11-26 19q-12-9-24-20q13-9 27-21M14 124q20-2 42-1q1 12 0 24q-21 2-41 0q-2-11 0-25M81 123q20-1 41 1q2 11-1 24q-20 0-40-1q-1-12 1-26" />
        <Path d="M68 49q1 5 0 11m-4-4l4 4l4-5M39 84q-7 6-5 34m-4-5l4 5l5-5M97 84q7 8 5 34m-5-5l5 5l4-5" />
        <Path
          stroke={colors.primary}
          d="M52 34q3-6 6-1t6 0t6-1t6 1t8-1M58 85q3-6 6-2t6 0t7 0M23 137q3-6 6-2t6 0t6 0t5 0M90 137q3-6 6-2t6 1t9-1"
        />
      </G>
    </Svg>
  );
}

function DrawnFlowchart(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg {...CARD_SIZE}>
      <G stroke={colors.textSecondary} strokeWidth={1.5} strokeLinejoin="round">
        <Path fill="none" d="M68 45v13M43 84h-8v33M93 84h8v33" />
        <Path fill={colors.textSecondary} d="M65 56h6l-3 5zM32 115h6l-3 5zM98 115h6l-3 5z" />
      </G>
      <G fill={colors.card} stroke={colors.accent} strokeWidth={1.5} strokeLinejoin="round">
        <Rect x={41} y={20} width={54} height={25} rx={6} />
        <Path fill={colors.accentContainer} d="M68 64l25 20l-25 20l-25-20z" />
        <Rect x={14} y={123} width={42} height={25} rx={6} />
        <Rect x={80} y={123} width={42} height={25} rx={6} />
      </G>
      <Path
        stroke={colors.accent}
        strokeWidth={4}
        strokeLinecap="round"
        d="M54 32.5h28M60 84h16M26 135.5h18M92 135.5h18"
      />
    </Svg>
  );
}

/** A sketch beside its diagram. The badge between them says who converts it. */
export function ConversionIllustration({ isAutomatic }: { isAutomatic: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.row}>
      <View
        style={[
          styles.card,
          styles.sketch,
          { backgroundColor: colors.paper, borderColor: colors.paperBorder },
        ]}
      >
        <SketchedFlowchart />
      </View>
      <View
        style={[
          styles.card,
          styles.diagram,
          { backgroundColor: colors.card, borderColor: colors.border },
        ]}
      >
        <DrawnFlowchart />
      </View>
      <View
        style={[styles.badge, { backgroundColor: colors.primary, borderColor: colors.background }]}
      >
        <Icon name={isAutomatic ? 'sparkles' : 'create-outline'} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    marginBottom: spacing.sm,
  },
  card: { borderWidth: 1, borderRadius: radius.panel, boxShadow: shadows.floating },
  sketch: { transform: [{ rotate: '-5deg' }] },
  diagram: { transform: [{ rotate: '3deg' }] },
  badge: {
    position: 'absolute',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.pill,
  },
});
