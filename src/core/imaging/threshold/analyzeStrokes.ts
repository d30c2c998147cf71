import type { SkImage } from '@shopify/react-native-skia';
import type { YieldIfDue } from '../../model/timeSlice';
import type { PageAnalysis } from '../layers/analyzePage';
import { createAlphaImage, readPixels } from '../skia/pixels';
import type { SkiaScope } from '../skia/SkiaScope';
import { detectStrokes } from './detectStrokes';
import { estimateShowThrough } from './estimateShowThrough';
import { findSolidFills, type SolidFills } from './findSolidFills';
import { measurePrintThickness, renderMarkMap, sampleMarks } from './marks';
import { measureContrasts } from './measureContrasts';
import { renderThresholds } from './renderThresholds';

export interface StrokeAnalysis {
  thresholds: SkImage;
  solidFills: SolidFills;
  printThickness: number;
}

/** Decides which pixels of the page are print or writing. Both scan modes build on the result. */
export async function analyzeStrokes(
  scope: SkiaScope,
  analysis: PageAnalysis,
  yieldIfDue: YieldIfDue,
): Promise<StrokeAnalysis> {
  const contrasts = measureContrasts(analysis);
  await yieldIfDue();
  const markMap = renderMarkMap(scope, analysis);
  const marks = sampleMarks(readPixels(markMap), analysis.levels.pixels, contrasts);
  const showThroughContrast = analysis.illumination.isClean ? 0 : estimateShowThrough(marks);
  await yieldIfDue();

  const strokeMask = await detectStrokes(
    scope,
    analysis,
    { contrasts, markMap, showThroughContrast },
    yieldIfDue,
  );
  const solidFills = await findSolidFills(scope, analysis.levels.pixels, yieldIfDue);
  const thresholds = renderThresholds(scope, analysis, {
    contrasts,
    strokeMask: createAlphaImage(scope, strokeMask),
    fillLevels: solidFills.levels,
  });
  return { thresholds, solidFills, printThickness: measurePrintThickness(marks) };
}
