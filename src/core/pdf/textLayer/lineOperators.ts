import type { Size } from '../../model/geometry';
import type { TextLine } from '../../model/recognition';
import { computeMedian } from '../../ocr/median';
import { hasRightToLeftLetter } from '../../ocr/textDirection';
import { roundNumber } from '../roundNumber';
import type { CharacterEncoder } from './characterEncoder';
import { DESCENT, GLYPH_WIDTH, UNITS_PER_EM } from './fontProgram';
import { splitIntoRuns, type PositionedWord, type TextRun } from './textRuns';
import { convertToVisualOrder } from './visualOrder';

/** In points. */
const MAX_WIDTH_ERROR = 0.75;

// The em width (the text matrix's horizontal scale) does not move any glyph, because Tz fits each
// word to its box. But pdf.js, the viewer in notes apps, joins words that are 0.1 to 0.6 em apart
// into one text item, and both positions text and restores right-to-left order item by item.

/** In points. Every word becomes its own item, so search highlights lie exactly on it. */
const LEFT_TO_RIGHT_EM_WIDTH = 1;

/** Makes the typical gap 0.25 em, so that the line becomes one item. */
function computeRightToLeftEmWidth(words: PositionedWord[]): number {
  const gaps = words
    .slice(1)
    .map(({ left }, index) => left - words[index].left - words[index].width);
  return Math.max(1, Math.round(4 * computeMedian(gaps)));
}

function formatWord(word: PositionedWord, emWidth: number, encoder: CharacterEncoder): string {
  const { text, width, hasTrailingSpace } = word;
  const { literal, advanceCount } = encoder.encodeText(hasTrailingSpace ? `${text} ` : text);
  const glyphCount = Math.max(1, hasTrailingSpace ? advanceCount - 1 : advanceCount);
  const scalePercent = (100 * width) / ((glyphCount * emWidth * GLYPH_WIDTH) / UNITS_PER_EM);
  // Two significant digits compress better, and a following space absorbs the error.
  const roundedPercent = Number(scalePercent.toPrecision(2));
  const widthError = width * Math.abs(roundedPercent / scalePercent - 1);
  const canRound = hasTrailingSpace && widthError <= MAX_WIDTH_ERROR;
  return `${canRound ? roundedPercent : Number(scalePercent.toPrecision(4))} Tz${literal}Tj`;
}

function formatRun(run: TextRun, emWidth: number, encoder: CharacterEncoder): string {
  const height = Math.max(1, Math.round(run.top - run.bottom));
  const baseline = Math.round(
    (run.bottom + run.top - height) / 2 - (height * DESCENT) / UNITS_PER_EM,
  );
  return run.words
    .map((word, index) => {
      const position =
        index === 0
          ? `${emWidth} 0 0 ${height} ${word.left} ${baseline} Tm`
          : `${roundNumber((word.left - run.words[index - 1].left) / emWidth)} 0 Td`;
      return `${position} ${formatWord(word, emWidth, encoder)}\n`;
    })
    .join('');
}

/** The text operators (ISO 32000-1, 9.4) that lay `line` over its printed words, at font size 1. */
export function formatLineOperators(
  { words }: TextLine,
  pageSize: Size,
  encoder: CharacterEncoder,
): string {
  const isBidirectional = words.some(({ text }) => hasRightToLeftLetter(text));
  const runs = splitIntoRuns(isBidirectional ? convertToVisualOrder(words) : words, pageSize);
  const emWidth = isBidirectional
    ? computeRightToLeftEmWidth(runs.flatMap((run) => run.words))
    : LEFT_TO_RIGHT_EM_WIDTH;
  return runs.map((run) => formatRun(run, emWidth, encoder)).join('');
}
