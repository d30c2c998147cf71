import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import type { MarkupTool } from '../useToolSelection';

/** Ionicons has no highlighter and no eraser, so all three are drawn in its outline style. */
const ICON_SHAPES: Record<MarkupTool, { outline: string; mark: string; markWidth: number }> = {
  pen: {
    outline: 'M5 17l1-4L16.2 2.8a2.1 2.1 0 0 1 3 3L9 16zM14.5 4.5l3 3',
    mark: 'M4 21.5q2.7-2 5.3 0t5.4 0t5.3 0',
    markWidth: 2.2,
  },
  highlighter: {
    outline: 'M8.5 9.5l7.5-7.5l5 5l-7.5 7.5l-3.5 .5l-2-2zM8 13l-4 4h4l2-2M8.5 9.5l5 5',
    mark: 'M4.5 21.5h15',
    markWidth: 3.6,
  },
  eraser: {
    outline:
      'M8 20l-4.4-4.4a1.5 1.5 0 0 1 0-2.1l9.4-9.4a1.5 1.5 0 0 1 2.1 0l5.3 5.3a1.5 1.5 0 0 1 0 2.1L12 20zM8 9.1l7.4 7.4',
    mark: 'M12 20h9',
    markWidth: 1.6,
  },
};

interface ToolIconProps {
  tool: MarkupTool;
  color: string;
  /** The color of the line under the tool. */
  markColor: string;
}

export function ToolIcon({ tool, color, markColor }: ToolIconProps): ReactNode {
  const { outline, mark, markWidth } = ICON_SHAPES[tool];
  return (
    <Svg aria-hidden width={24} height={24}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={outline} stroke={color} strokeWidth={1.6} />
        <Path d={mark} stroke={markColor} strokeWidth={markWidth} />
      </G>
    </Svg>
  );
}
