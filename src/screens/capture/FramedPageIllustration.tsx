import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeContext';

const VIEW_BOX = { width: 220, height: 280 };

const FRAME_CORNERS_PATH =
  'M3 43V21A18 18 0 0 1 21 3H43M177 3h22a18 18 0 0 1 18 18V43' +
  'M217 237v22a18 18 0 0 1-18 18H177M43 277H21A18 18 0 0 1 3 259V237';
const TEXT_LINES_PATH = 'M48 102H172M48 114H164M48 134H104M48 146H98M48 158H104M48 170H84';
const PICTURE_PATH = 'M125 168l14-20 10 13 6-7 12 14Z';
const SIGNATURE_PATH = 'M48 222c8-20 15-24 14-12s-5 19 3 8 9-8 10-3 5 4 9 0 5 3 20-1';
const STAMP_CHECK_PATH = 'M145 214l6 6 10-12';

interface FramedPageIllustrationProps {
  height: number;
  hasColor: boolean;
}

/** A letter with a logo, a picture, a signature and a stamp, between a scanner's corner marks. */
export function FramedPageIllustration({
  height,
  hasColor,
}: FramedPageIllustrationProps): ReactNode {
  const { colors } = useTheme();
  const penColor = hasColor ? colors.primary : colors.onPaper;
  const stampColor = hasColor ? colors.successFill : colors.onPaper;
  return (
    <Svg
      aria-hidden
      width={(height * VIEW_BOX.width) / VIEW_BOX.height}
      height={height}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
    >
      <Rect x={24} y={22} width={172} height={236} rx={7} fill={colors.paper} />
      <Circle cx={55} cy={53} r={9} fill={penColor} />
      <Rect
        x={118}
        y={131}
        width={56}
        height={43}
        rx={4}
        fill={hasColor ? colors.paperHighlight : colors.paper}
        stroke={hasColor ? undefined : colors.onPaper}
        strokeWidth={1.5}
      />
      <Path d={PICTURE_PATH} fill={penColor} />
      <Circle cx={161} cy={142} r={4} fill={penColor} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={FRAME_CORNERS_PATH} stroke={colors.accent} strokeWidth={5} />
        <Path d="M74 53H118" stroke={penColor} strokeWidth={6} />
        <Path d="M49 85H128" stroke={colors.onPaper} strokeWidth={6} />
        <Path
          d={TEXT_LINES_PATH}
          stroke={colors.onPaper}
          strokeOpacity={hasColor ? 0.3 : 1}
          strokeWidth={3}
        />
        <Path d={SIGNATURE_PATH} stroke={penColor} strokeWidth={2} />
        <Circle cx={153} cy={214} r={19} stroke={stampColor} strokeWidth={2.5} />
        <Circle cx={153} cy={214} r={14.5} stroke={stampColor} strokeWidth={1} />
        <Path d={STAMP_CHECK_PATH} stroke={stampColor} strokeWidth={2.5} />
      </G>
    </Svg>
  );
}
