import type { CoordinateSpace } from '../../../../modules/recognizer/coordinateSpace';
import type {
  NativeText,
  NativeTextLine,
} from '../../../../modules/recognizer/TextRecognizerModule';
import type { Rotation } from '../../../core/model/geometry';

/** Kana and CJK ideographs, which an upright page can print from top to bottom. */
const VERTICAL_SCRIPT_PATTERN = /[\u3040-\u30ff\u4e00-\u9fff]/;

function findLineRotation(line: NativeTextLine, space: CoordinateSpace): Rotation {
  const clockwiseAngle = space.origin === 'topLeft' ? line.angle : -line.angle;
  const rotation = ((360 - Math.round(clockwiseAngle / 90) * 90) % 360) as Rotation;
  const isVerticalWriting =
    rotation === 270 && line.words.some(({ text }) => VERTICAL_SCRIPT_PATTERN.test(text));
  return isVerticalWriting ? 0 : rotation;
}

/** The clockwise rotation that makes more than half of the characters upright, or else 0. */
export function findUprightRotation({ coordinateSpace, lines }: NativeText): Rotation {
  const characterCounts: Record<Rotation, number> = { 0: 0, 90: 0, 180: 0, 270: 0 };
  let totalCharacterCount = 0;
  for (const line of lines) {
    const characterCount = line.words.reduce((sum, { text }) => sum + text.length, 0);
    characterCounts[findLineRotation(line, coordinateSpace)] += characterCount;
    totalCharacterCount += characterCount;
  }
  const rotations: Rotation[] = [90, 180, 270];
  return rotations.find((rotation) => characterCounts[rotation] > totalCharacterCount / 2) ?? 0;
}
