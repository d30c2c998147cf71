import type { SkImage } from '@shopify/react-native-skia';
import type { YieldIfDue } from '../../model/timeSlice';
import { LUMA_SKSL } from '../color';
import {
  createMask,
  findRegions,
  samplePixelIndices,
  thresholdRedChannel,
  type Run,
} from '../regions';
import { erodeImage } from '../skia/morphology';
import { createAlphaImage, type RgbaPixels } from '../skia/pixels';
import { applyShader } from '../skia/renderImage';
import type { SkiaScope } from '../skia/SkiaScope';
import { LEVEL_CHANNELS, type PageAnalysis } from './analyzePage';

/** Levels are 0..255. A lighter fill always becomes white. */
const MAX_SOLID_LEVEL = 185;
/** How far below a fill's level a cell must reach to hold darker text. */
const MIN_TEXT_DEPTH = 45;
const MAX_SOLID_TEXT_SHARE = 0.03;
const FILL_SAMPLE_COUNT = 500;

const THRESHOLD_SKSL = `
  uniform shader background;
  uniform shader nearbyStrokeColors;
  uniform shader localMaximum;
  uniform shader paperColors;
  uniform shader solidMask;
  uniform float noiseContrast;
  ${LUMA_SKSL}

  // The threshold's position between the dark and the light side of an edge.
  const float EDGE_POSITION = 0.55;
  // As shares of the paper's luma: what is always solid, and the noise within a solid area.
  const float BLACK_LEVEL = 0.3;
  const float SOLID_MARGIN = 0.12;

  half4 main(float2 cell) {
    float3 backgroundColor = background.eval(cell).rgb;
    float3 strokeColor = nearbyStrokeColors.eval(cell).rgb;
    float backgroundLuma = dot(backgroundColor, LUMA);
    float strokeLuma = dot(backgroundColor * strokeColor, LUMA);
    float paperLuma = dot(paperColors.eval(cell).rgb, LUMA);

    float threshold = 0;
    if (solidMask.eval(cell).a > 0.5 || backgroundLuma < BLACK_LEVEL * paperLuma) {
      float edgeLuma = mix(strokeLuma, dot(localMaximum.eval(cell).rgb, LUMA), EDGE_POSITION);
      threshold = max(edgeLuma, strokeLuma + SOLID_MARGIN * paperLuma);
    } else if (1 - min(strokeColor.r, min(strokeColor.g, strokeColor.b)) > noiseContrast) {
      threshold = mix(strokeLuma, backgroundLuma, EDGE_POSITION);
    }
    return half4(threshold, 0, 0, 1);
  }`;

/** A mid-tone fill becomes black, which keeps light text on it, unless it carries darker text. */
function isSolidFill(runs: Run[], { rgba }: RgbaPixels): boolean {
  const cellIndices = samplePixelIndices(runs, FILL_SAMPLE_COUNT);
  const fillLevel = Uint8Array.from(
    cellIndices,
    (index) => rgba[4 * index + LEVEL_CHANNELS.background],
  ).sort()[cellIndices.length >> 2];
  const textCellCount = cellIndices.filter(
    (index) => rgba[4 * index + LEVEL_CHANNELS.darkest] < fillLevel - MIN_TEXT_DEPTH,
  ).length;
  return textCellCount <= MAX_SOLID_TEXT_SHARE * cellIndices.length;
}

/** The luma below which a pixel is black, in the red channel of each cell. 0 marks a blank cell. */
export async function renderThresholds(
  scope: SkiaScope,
  analysis: PageAnalysis,
  yieldIfDue: YieldIfDue,
): Promise<SkImage> {
  const { pyramid, illumination, levels } = analysis;
  const solidRegions: Run[][] = [];
  for (const runs of findRegions(thresholdRedChannel(levels, MAX_SOLID_LEVEL))) {
    if (isSolidFill(runs, levels)) solidRegions.push(runs);
    await yieldIfDue();
  }
  const inputs = [
    analysis.background,
    erodeImage(scope, analysis.strokeColors, 1),
    analysis.localMaximum,
    illumination.paperColors,
    createAlphaImage(scope, createMask(levels, solidRegions.flat())),
  ];
  return applyShader(scope, pyramid.gridSize, THRESHOLD_SKSL, inputs, [analysis.noiseContrast]);
}
