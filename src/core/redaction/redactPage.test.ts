import { mapPageContent, ROTATION_MAPPINGS } from '../../../dev/node/mapBounds';
import {
  createRecognitionFixture,
  QR_BOUNDS,
} from '../../../test/redaction/createRecognitionFixture';
import {
  computeBoundingRect,
  getRectCorners,
  invertRotation,
  type Rect,
  type Rotation,
} from '../model/geometry';
import { formatPageText } from '../ocr/pageText';
import { redactPage } from './redactPage';

/** Covers the first line from one character position to another, counted from the left. */
function coverCharacters(start: number, end: number): Rect {
  return { x: 0.1 + 0.01 * start, y: 0.1, width: 0.01 * (end - start), height: 0.02 };
}

function redactLines(lines: string[], ...redactionRects: Rect[]) {
  return redactPage({ recognition: createRecognitionFixture(lines, 'code'), redactionRects });
}

function readVisibleText(line: string, ...rects: Rect[]) {
  return formatPageText(redactLines([line], ...rects).text);
}

function readRotatedText(line: string, rect: Rect, rotation: Rotation, uprightRotation: Rotation) {
  const upright = createRecognitionFixture([line]);
  const mapPoint = ROTATION_MAPPINGS[rotation];
  const { text } = redactPage({
    recognition: { ...upright, ...mapPageContent(upright, mapPoint), uprightRotation },
    redactionRects: [computeBoundingRect(getRectCorners(rect).map(mapPoint))],
  });
  return formatPageText(text);
}

describe('redactPage', () => {
  it('removes a word that is covered by exactly 50%', () => {
    expect(readVisibleText('2345678902 due', coverCharacters(0, 5))).toBe('due');
  });

  it('removes the touched characters of a word that is covered by less than 50%', () => {
    expect(readVisibleText('2345678902', coverCharacters(3.5, 5.5))).toBe('234 8902');
  });

  it('gives a remaining fragment its share of the bounds', () => {
    const [fragment] = redactLines(['2345678902'], coverCharacters(0, 2.5)).text.lines[0].words;
    expect([fragment.x, fragment.width]).toEqual([expect.closeTo(0.13), expect.closeTo(0.07)]);
  });

  it('keeps a line of which only the top quarter is covered', () => {
    expect(readVisibleText('Total due', { ...coverCharacters(0, 9), height: 0.005 })).toBe(
      'Total due',
    );
  });

  it('removes a word under a thin bar through its center', () => {
    expect(
      readVisibleText('Total due', { ...coverCharacters(0, 5), y: 0.108, height: 0.004 }),
    ).toBe('due');
  });

  it('removes the start of a slanted word whose box is four times as high as its text', () => {
    const word = { text: '23456789023456789023', x: 0.1, y: 0.1, width: 0.2, height: 0.08 };
    const recognition = { ...createRecognitionFixture([]), lines: [{ words: [word] }] };
    expect(
      redactPage({ recognition, redactionRects: [coverCharacters(0, 3.5)] }).hiddenTexts,
    ).toEqual(['2345']);
  });

  it('counts the area under two overlapping rectangles once', () => {
    expect(readVisibleText('2345678902', coverCharacters(0, 3.5), coverCharacters(1, 3.5))).toBe(
      '678902',
    );
  });

  it('adds the areas under two separate rectangles', () => {
    expect(readVisibleText('2345678902', coverCharacters(0, 2.5), coverCharacters(7.5, 10))).toBe(
      '',
    );
  });

  it('removes all narrow characters that a proportional font puts under the rectangle', () => {
    expect(readVisibleText('illiliWMWMWM', coverCharacters(0, 2.8))).not.toMatch(/[il]/);
  });

  it('keeps a combining mark with its character', () => {
    const { hiddenTexts } = redactLines(['abe\u0301nopqsuvxy'], coverCharacters(0, 2.7));
    expect(hiddenTexts).toEqual(['abe\u0301']);
  });

  it('removes the last characters of a right-to-left word whose left end is covered', () => {
    expect(readVisibleText('אבגדהוזחטי', coverCharacters(0, 2.5))).toBe('אבגדהוז');
  });

  it('removes a partly covered word that mixes writing directions', () => {
    expect(readVisibleText('חשבון:2345678', coverCharacters(0, 2.5))).toBe('');
  });

  it.each([90, 180, 270] as const)(
    'removes the covered characters on a page turned by %i°',
    (rotation) => {
      expect(
        readRotatedText('2345678902', coverCharacters(0, 2.5), rotation, invertRotation(rotation)),
      ).toBe('5678902');
    },
  );

  it.each([90, 270] as const)(
    'removes the covered characters of a margin note turned by %i°',
    (rotation) => {
      expect(readRotatedText('2345678902 due', coverCharacters(0, 2.5), rotation, 0)).toBe(
        '5678902 due',
      );
    },
  );

  it('removes both ends of a vertical word whose direction is unknown', () => {
    expect(readRotatedText('2345678902', coverCharacters(0, 2.5), 270, 0)).toBe('5678');
  });

  it('joins adjacent hidden words into one hidden text', () => {
    const { hiddenTexts } = redactLines(
      ['Ann Lee and Bob'],
      coverCharacters(0, 7),
      coverCharacters(12, 15),
    );
    expect(hiddenTexts).toEqual(['Ann Lee', 'Bob']);
  });

  it('paints the whole of a QR code whose corner is touched', () => {
    const rect = { x: 0.6, y: 0.6, width: 0.11, height: 0.11 };
    expect(redactLines([], rect)).toMatchObject({
      paintedRects: [rect, QR_BOUNDS],
      visibleQrCodes: [],
    });
  });
});
