import type { SkCanvas, SkPaint, SkPath } from '@shopify/react-native-skia';
import {
  PaintStyle,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia/lib/commonjs/skia/types';
import type { Point } from '../model/geometry';
import type { Stroke } from '../model/markup';
import type { SkiaApi } from '../model/skiaApi';

export const HIGHLIGHTER_OPACITY = 0.4;

/** Each point is the control point of a curve between two midpoints, so the path has no corners. */
function buildSmoothPath(skia: SkiaApi, points: Point[]): SkPath {
  'worklet';
  const builder = skia.PathBuilder.Make();
  const lastIndex = points.length - 1;
  builder.moveTo(points[0].x, points[0].y);
  for (let index = 1; index < lastIndex; index++) {
    const { x, y } = points[index];
    const nextPoint = points[index + 1];
    builder.quadTo(x, y, (x + nextPoint.x) / 2, (y + nextPoint.y) / 2);
  }
  // For a single point this segment has length 0, and its round caps form a dot.
  builder.lineTo(points[lastIndex].x, points[lastIndex].y);
  const path = builder.detach();
  builder.dispose();
  return path;
}

function createStrokePaint(skia: SkiaApi, { tool, color, width }: Stroke): SkPaint {
  'worklet';
  const paint = skia.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeWidth(width);
  paint.setColor(skia.Color(color));
  if (tool === 'highlighter') paint.setAlphaf(HIGHLIGHTER_OPACITY);
  return paint;
}

/**
 * Draws in photo pixels, for the screen and for the export. Skia covers each pixel of one path
 * once, so a translucent stroke does not darken where it crosses itself.
 */
export function drawStroke(skia: SkiaApi, canvas: SkCanvas, stroke: Stroke): void {
  'worklet';
  const path = buildSmoothPath(skia, stroke.points);
  const paint = createStrokePaint(skia, stroke);
  canvas.drawPath(path, paint);
  path.dispose();
  paint.dispose();
}
