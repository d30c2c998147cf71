const MISREAD_DIGIT_PATTERN = /\d[.,/-]?[OoIl]|[OoIl][.,/-]?\d/;
/** A final "l" is the unit litre. */
const NUMERIC_WORD_PATTERN = /\b[\dOoIl](?:[\dOoIl/-]|[.,] ?){2,}[\dOoI]\b/g;

/** Replaces the letters that OCR reads for 0 and 1. */
export function replaceDigitLookalikes(text: string): string {
  return text.replace(/[Oo]/g, '0').replace(/[Il]/g, '1');
}

/** Applies `replaceDigitLookalikes` inside numbers only. The length stays the same. */
export function repairDigits(text: string): string {
  if (!MISREAD_DIGIT_PATTERN.test(text)) return text;
  return text.replace(NUMERIC_WORD_PATTERN, (word) =>
    /\d/.test(word) ? replaceDigitLookalikes(word) : word,
  );
}
