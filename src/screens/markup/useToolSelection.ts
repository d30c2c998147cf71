import { useState } from 'react';
import type { Brush } from '../../core/markup/brush';
import { MARKUP_COLORS } from '../../theme/markupColors';

export const MARKUP_TOOLS = ['pen', 'highlighter', 'eraser'] as const;
export type MarkupTool = (typeof MARKUP_TOOLS)[number];

type Brushes = Record<Brush['tool'], Brush>;

const DEFAULT_BRUSHES: Brushes = {
  pen: { tool: 'pen', color: MARKUP_COLORS.red, size: 'medium' },
  highlighter: { tool: 'highlighter', color: MARKUP_COLORS.yellow, size: 'medium' },
};

export interface ToolSelection {
  tool: MarkupTool;
  /** The pen and the highlighter each keep their own color and size. */
  brushes: Brushes;
  /** While the eraser is selected, this is the brush that was used last. */
  brush: Brush;
  selectTool(tool: MarkupTool): void;
  updateBrush(changes: Partial<Omit<Brush, 'tool'>>): void;
}

export function useToolSelection(): ToolSelection {
  const [brushes, setBrushes] = useState(DEFAULT_BRUSHES);
  const [brushTool, setBrushTool] = useState<Brush['tool']>('pen');
  const [isErasing, setIsErasing] = useState(false);
  const brush = brushes[brushTool];
  return {
    tool: isErasing ? 'eraser' : brushTool,
    brushes,
    brush,
    selectTool: (tool) => {
      setIsErasing(tool === 'eraser');
      if (tool !== 'eraser') setBrushTool(tool);
    },
    updateBrush: (changes) => setBrushes({ ...brushes, [brushTool]: { ...brush, ...changes } }),
  };
}
