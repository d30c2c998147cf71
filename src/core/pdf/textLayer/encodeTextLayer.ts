import type { Size } from '../../model/geometry';
import type { RedactedPageText } from '../../model/recognition';
import type { YieldIfDue } from '../../model/timeSlice';
import { sanitizeLines } from '../../ocr/sanitizeLines';
import { deflateBytes } from '../deflateBytes';
import type { TextLayer } from '../encodedPage';
import { CharacterEncoder } from './characterEncoder';
import { formatLineOperators } from './lineOperators';

export const FONT_RESOURCE_NAME = 'F';

const INVISIBLE_RENDERING_MODE = 3;

/** The invisible text of a page of `pageSize` points, or null when the page has no words. */
export async function encodeTextLayer(
  text: RedactedPageText,
  pageSize: Size,
  yieldIfDue: YieldIfDue,
): Promise<TextLayer | null> {
  const lines = sanitizeLines(text.lines);
  if (lines.length === 0) return null;

  const encoder = new CharacterEncoder();
  let operators = '';
  for (const line of lines) {
    operators += formatLineOperators(line, pageSize, encoder);
    await yieldIfDue();
  }
  return {
    content: deflateBytes(
      `BT ${INVISIBLE_RENDERING_MODE} Tr /${FONT_RESOURCE_NAME} 1 Tf\n${operators}ET`,
    ),
    toUnicodeCmap: deflateBytes(encoder.formatToUnicodeCmap()),
  };
}
