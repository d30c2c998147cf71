import type { SkImage } from '@shopify/react-native-skia';
import { LUMA_SKSL } from '../color';
import type { PagePyramid } from '../page/pagePyramid';
import { roundRectOutward } from '../skia/imageSize';
import { applyShader, createPaint, renderImage } from '../skia/renderImage';
import { createRuntimeShader, sampleLinear } from '../skia/shaders';
import type { SkiaScope } from '../skia/SkiaScope';

/** At a quarter of the mask's resolution, where a rule has about half its contrast. */
const MIN_RIDGE_CONTRAST = 0.005;
/** The share of a cell's noise that remains at that resolution. */
const RIDGE_NOISE_SHARE = 0.55;
/** As a share of the page. Faint lines in this margin are the edges of the sheet. */
const MARGIN = 0.045;

/** Red is 1 where a thin horizontal line crosses the cell, and green where a vertical one does. */
const RIDGE_SKSL = `
  uniform shader quarterImage;
  uniform float minContrast;
  ${LUMA_SKSL}

  float readLuma(float2 position) {
    return dot(quarterImage.eval(position).rgb, LUMA);
  }

  // The mean over two cells' length, which has less noise.
  float readLine(float2 position, float2 normal) {
    return (readLuma(position - normal.yx / 2) + readLuma(position + normal.yx / 2)) / 2;
  }

  // How much darker the cell is at position than on both sides of it.
  float measureRidge(float2 position, float2 normal) {
    float sideLuma = min(readLine(position - normal, normal), readLine(position + normal, normal));
    return (sideLuma - readLine(position, normal)) / max(0.2, sideLuma);
  }

  float measureCell(float2 cell, float2 normal) {
    return max(measureRidge(cell - normal / 4, normal), measureRidge(cell + normal / 4, normal));
  }

  half4 main(float2 cell) {
    float2 contrasts = float2(measureCell(cell, float2(0, 1)), measureCell(cell, float2(1, 0)));
    // Faint text has ridges in both directions.
    return half4(step(max(contrasts.yx, minContrast), contrasts), 0, 1);
  }`;

const RULE_SKSL = `
  uniform shader ridges;

  // In cells: about 9 mm.
  const float MIN_RULE_LENGTH = 13;

  // The ridge may drift sideways by one cell, since a photographed rule is not quite straight.
  float followRidge(float2 cell, float2 direction) {
    float ridgeLength = 0;
    float isUnbroken = 1;
    for (float offset = 1; offset < MIN_RULE_LENGTH; offset++) {
      float2 next = cell + offset * direction;
      half4 sides = max(ridges.eval(next - direction.yx), ridges.eval(next + direction.yx));
      isUnbroken *= dot(max(ridges.eval(next), sides).rg, abs(direction));
      ridgeLength += isUnbroken;
    }
    return ridgeLength;
  }

  half4 main(float2 cell) {
    float2 direction = ridges.eval(cell).rg;
    float ruleLength = direction.x != direction.y
      ? followRidge(cell, -direction) + 1 + followRidge(cell, direction)
      : 0;
    return half4(step(MIN_RULE_LENGTH, ruleLength), 0, 0, 1);
  }`;

/**
 * A map of the cells whose red is 1 on the lines of tables and forms. These can be fainter than
 * noise and show-through, but are long and straight.
 */
export function detectRules(
  scope: SkiaScope,
  { quarterImage, gridSize }: PagePyramid,
  noise: number,
): SkImage {
  const ridgeShader = createRuntimeShader(
    scope,
    RIDGE_SKSL,
    [sampleLinear(scope, quarterImage, gridSize)],
    [MIN_RIDGE_CONTRAST + RIDGE_NOISE_SHARE * noise],
  );
  const contentRect = { x: MARGIN, y: MARGIN, width: 1 - 2 * MARGIN, height: 1 - 2 * MARGIN };
  const ridges = renderImage(scope, gridSize, (canvas) =>
    canvas.drawRect(roundRectOutward(contentRect, gridSize, 0), createPaint(scope, ridgeShader)),
  );
  return applyShader(scope, gridSize, RULE_SKSL, [ridges]);
}
