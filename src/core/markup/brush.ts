import type { Point, Size } from '../model/geometry';
import type { Stroke } from '../model/markup';

export const BRUSH_SIZES = ['thin', 'medium', 'thick', 'extraThick'] as const;
export type BrushSize = (typeof BRUSH_SIZES)[number];

/** Shares of the photo's longer side, so that a size looks the same at every resolution. */
const WIDTH_RATIOS: Record<Stroke['tool'], Record<BrushSize, number>> = {
  pen: { thin: 0.003, medium: 0.007, thick: 0.013, extraThick: 0.022 },
  highlighter: { thin: 0.015, medium: 0.03, thick: 0.05, extraThick: 0.08 },
};

export interface Brush extends Pick<Stroke, 'tool' | 'color'> {
  size: BrushSize;
}

export function computeStrokeWidth({ tool, size }: Brush, { width, height }: Size): number {
  'worklet';
  return WIDTH_RATIOS[tool][size] * Math.max(width, height);
}

export function createStroke(brush: Brush, photoSize: Size, points: Point[]): Stroke {
  'worklet';
  const width = computeStrokeWidth(brush, photoSize);
  return { tool: brush.tool, color: brush.color, width, points };
}
