import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { MARKUP_COLORS } from '../../theme/markupColors';
import { useTheme } from '../../theme/ThemeContext';

const VIEW_BOX = { width: 280, height: 216 };
const MAX_WINDOW_HEIGHT_RATIO = 0.35;

const TEXT_LINES_PATH = 'M42 92h84M42 114h68M42 136h78M42 158h52';
const BARS_PATH = 'M160 164v-30h20v30zM188 164v-48h20v48zM216 164v-82h20v82z';
const CIRCLE_PATH = 'M238 63c-20-10-42 2-41 21s22 29 41 22s23-30 6-40q-10-6-24-6';
const ARROW_PATH = 'M150 50q26 0 39 16m-13-3l13 3l-1-13';
const CHECK_PATH = 'M106 158l7 8l15-17';

/** A photo of a whiteboard, with a highlighted line and a circled bar. */
export function WhiteboardIllustration(): ReactNode {
  const { colors } = useTheme();
  const maxHeight = MAX_WINDOW_HEIGHT_RATIO * useWindowDimensions().height;
  return (
    <Svg
      aria-hidden
      width={VIEW_BOX.width}
      height={Math.min(VIEW_BOX.height, maxHeight)}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
    >
      <Rect
        x={18}
        y={22}
        width={244}
        height={172}
        rx={16}
        fill={colors.surfaceVariant}
        transform="rotate(5 140 108)"
      />
      <G transform="rotate(-3 140 108)">
        <Rect x={18} y={22} width={244} height={172} rx={16} fill={colors.paper} />
        <Path d={BARS_PATH} fill={colors.primary} fillOpacity={0.3} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeWidth={4}>
          <Path d="M43 60h66" stroke={colors.onPaper} strokeWidth={7} />
          <Path
            d="M42 115q38-3 72-1"
            stroke={MARKUP_COLORS.yellow}
            strokeOpacity={0.6}
            strokeWidth={17}
          />
          <Path d={TEXT_LINES_PATH} stroke={colors.onPaper} strokeOpacity={0.35} />
          <Path d={CIRCLE_PATH + ARROW_PATH} stroke={MARKUP_COLORS.red} />
          <Path d={CHECK_PATH} stroke={MARKUP_COLORS.green} />
        </G>
      </G>
    </Svg>
  );
}
