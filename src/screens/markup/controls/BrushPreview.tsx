import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { computeStrokeWidth } from '../../../core/markup/brush';
import { HIGHLIGHTER_OPACITY } from '../../../core/markup/drawStroke';
import { MARKUP_COLORS } from '../../../theme/markupColors';
import { radius } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import type { ToolSelection } from '../useToolSelection';

/** About the size in points at which a tablet shows a photo. */
const DISPLAYED_PHOTO_SIZE = { width: 720, height: 540 };

/** A sample stroke of the selected brush. */
export function BrushPreview({
  selection: { tool, brush },
}: {
  selection: ToolSelection;
}): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = brush.color === MARKUP_COLORS.white ? colors.surface : colors.paper;
  return (
    <View
      aria-hidden
      style={[styles.card, { backgroundColor }, tool === 'eraser' && styles.disabled]}
    >
      <Svg width={280} height={140}>
        <Path
          d="M36 92C66 36 100 30 128 68s74 44 116-18"
          fill="none"
          stroke={brush.color}
          strokeLinecap="round"
          strokeOpacity={brush.tool === 'highlighter' ? HIGHLIGHTER_OPACITY : 1}
          strokeWidth={computeStrokeWidth(brush, DISPLAYED_PHOTO_SIZE)}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', borderRadius: radius.panel },
  disabled: { opacity: 0.15 },
});
