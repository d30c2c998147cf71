import { addRotations, invertRotation, type Rotation, type Size } from '../../model/geometry';
import type { Recognition, TextBox, TextLine } from '../../model/recognition';
import { formatLineText } from '../../ocr/pageText';
import { isRightToLeft } from '../../ocr/textDirection';

/** Below either limit, the shape of a word's box does not show its reading axis. */
const MIN_ELONGATION = 1.6;
const MIN_CHARACTER_COUNT = 3;

/** Derived from the direction in which the words advance. Null for a single word. */
function findLineRotation(line: TextLine, pageSize: Size): Rotation | null {
  const [first, last] = [line.words[0], line.words[line.words.length - 1]];
  if (first === last) return null;
  const sign = isRightToLeft(formatLineText(line)) ? -1 : 1;
  const advanceX = sign * (last.x + last.width / 2 - first.x - first.width / 2) * pageSize.width;
  const advanceY = sign * (last.y + last.height / 2 - first.y - first.height / 2) * pageSize.height;
  if (Math.abs(advanceX) >= Math.abs(advanceY)) return advanceX >= 0 ? 0 : 180;
  return advanceY > 0 ? 90 : 270;
}

/** Null when the shape of the box allows both axes. */
function isBoxVertical(word: TextBox, pageSize: Size): boolean | null {
  const ratio = (word.height * pageSize.height) / (word.width * pageSize.width);
  const isElongated = Math.max(ratio, 1 / ratio) >= MIN_ELONGATION;
  return isElongated && word.text.length >= MIN_CHARACTER_COUNT ? ratio > 1 : null;
}

/** The clockwise turns from upright that `word` can have: two when the evidence is ambiguous. */
export function listWordRotations(
  word: TextBox,
  line: TextLine,
  recognition: Recognition,
): Rotation[] {
  const pageRotation = invertRotation(recognition.uprightRotation ?? 0);
  const observedRotations = [findLineRotation(line, recognition) ?? pageRotation, pageRotation];
  const isVertical =
    isBoxVertical(word, recognition) ?? observedRotations.some((rotation) => rotation % 180 !== 0);
  const forwardRotation = isVertical ? 90 : 0;
  const axisRotations: Rotation[] = [forwardRotation, addRotations(forwardRotation, 180)];
  const rotations = observedRotations.filter((rotation) => axisRotations.includes(rotation));
  return rotations.length > 0 ? [...new Set(rotations)] : axisRotations;
}
