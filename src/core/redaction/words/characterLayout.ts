/** A range along a word, normalized to 0..1. */
export interface Interval {
  start: number;
  end: number;
}

/** Typical advances of a proportional font, in em. */
const ADVANCES: [RegExp, number][] = [
  [/[ijlI.,:;'’!|]/, 0.26],
  [/[frt1()/-]/, 0.38],
  [/[mwMW@%]/, 0.88],
  [/\p{Lu}/u, 0.68],
  [/[\u3000-\u9fff\uac00-\ud7af\uff00-\uff60]/, 1], // CJK and fullwidth forms
];
const DEFAULT_ADVANCE = 0.58;
/** The error that is allowed for on each side of a character, in mean character widths. */
const POSITION_TOLERANCE = 0.25;

/** A combining mark stays with its base character. */
export function splitIntoCharacters(text: string): string[] {
  return text.match(/.\p{M}*/gu) ?? [];
}

function estimateAdvance(character: string): number {
  return ADVANCES.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_ADVANCE;
}

/** In em. */
export function estimateTotalAdvance(characters: string[]): number {
  return characters.reduce((sum, character) => sum + estimateAdvance(character), 0);
}

/**
 * Where each character can lie. The font is unknown, so each interval spans the character's
 * position in both a monospaced and a proportional font.
 */
export function estimateCharacterIntervals(characters: string[]): Interval[] {
  const totalAdvance = estimateTotalAdvance(characters);
  const meanWidth = 1 / characters.length;
  const tolerance = POSITION_TOLERANCE * meanWidth;
  let end = 0;
  return characters.map((character, index) => {
    const start = end;
    end += estimateAdvance(character) / totalAdvance;
    return {
      start: Math.min(start, index * meanWidth) - tolerance,
      end: Math.max(end, (index + 1) * meanWidth) + tolerance,
    };
  });
}
