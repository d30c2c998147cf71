import fc from 'fast-check';
import type { TextBox, TextLine } from '../model/recognition';
import { formatLineText } from './pageText';
import { arrangeInReadingOrder } from './readingOrder';
import { splitIntoWords } from './splitIntoWords';

const PAGE_SIZE = { width: 1000, height: 1400 };
const CHARACTER_WIDTH = 0.01;
const TEXT_HEIGHT = 0.012;
const LINE_PITCH = 0.016;

function createLine(text: string, columnIndex: number, rowIndex: number): TextLine {
  const x = 0.05 + columnIndex * CHARACTER_WIDTH;
  const y = 0.1 + rowIndex * LINE_PITCH;
  const width = text.length * CHARACTER_WIDTH;
  return { words: splitIntoWords(text, { x, y, width, height: TEXT_HEIGHT }) };
}

/** One line for each cell of a monospaced page. Two or more spaces separate cells. */
function createCells(pageRows: string[]) {
  return pageRows.flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+( \S+)*/g)].map((match) => createLine(match[0], match.index, rowIndex)),
  );
}

function moveWords(lines: TextLine[], move: (word: TextBox) => Partial<TextBox>) {
  return lines.map(({ words }) => ({ words: words.map((word) => ({ ...word, ...move(word) })) }));
}

function readLines(lines: TextLine[]) {
  return arrangeInReadingOrder(lines, PAGE_SIZE).map(formatLineText);
}

function collapseSpaces(pageRows: string[]) {
  return pageRows.map((row) => row.trim().replace(/ +/g, ' '));
}

function createProse(columnName: string) {
  return ['one', 'two', 'six', 'ten'].map((number) => `line ${number} of the column ${columnName}`);
}

function joinColumns(...columns: string[][]) {
  return columns[0].map((_, index) => columns.map((column) => column[index].padEnd(27)).join(''));
}

const [PROSE_A, PROSE_B, PROSE_C] = ['A', 'B', 'C'].map(createProse);
const ADDRESS = ['Bill to', 'Erika Muster', 'Lindenweg 4', '80333 München'];
const TABLE = [
  'Description                     Quantity   Price    Amount',
  'Annual service of the boiler    1          120.00   120.00',
  'Replacement of two valves       2          15.50    31.00',
  'Total                                               151.00',
];

describe('arrangeInReadingOrder', () => {
  it('reads three columns of prose one after the other', () => {
    const lines = createCells(joinColumns(PROSE_A, PROSE_B, PROSE_C));
    expect(readLines(lines)).toEqual([...PROSE_A, ...PROSE_B, ...PROSE_C]);
  });

  it('splits lines that span two columns', () => {
    const lines = joinColumns(PROSE_A, PROSE_B).map((row, index) =>
      createLine(row.trim(), 0, index),
    );
    expect(readLines(lines)).toEqual([...PROSE_A, ...PROSE_B]);
  });

  it('reads a header before the columns and a footer after them', () => {
    const header = 'Journal                                   Page 5';
    const lines = createCells([header, '', ...joinColumns(PROSE_A, PROSE_B), '', 'Footer']);
    expect(readLines(lines)).toEqual(['Journal Page 5', ...PROSE_A, ...PROSE_B, 'Footer']);
  });

  it('finishes both columns above a heading that spans them', () => {
    const heading = 'A heading that runs across both of the columns';
    const rows = [...joinColumns(PROSE_A, PROSE_B), heading, ...joinColumns(PROSE_C, PROSE_A)];
    expect(readLines(createCells(rows))).toEqual(
      [PROSE_A, PROSE_B, heading, PROSE_C, PROSE_A].flat(),
    );
  });

  it('follows the columns around a caption in the gutter', () => {
    const wideRows = Array(3).fill('left left left left left left   right right right right right');
    const narrowRow = 'left left left left                       right right right';
    const captionRow = 'left left left left        Caption        right right right';
    const rows = [...wideRows, narrowRow, narrowRow, captionRow, narrowRow, ...wideRows];
    expect(readLines(createCells(rows)).join(' ')).not.toMatch(/right.*left/);
  });

  it.each([
    ['a table', TABLE],
    ['labels and values', ['Customer     Erika Muster', 'Contact      Max', 'Status       Paid']],
    [
      'long labels and values',
      [
        'Name of the account holder:    Erika and Maximilian Muster',
        'Preferred means of payment:    Direct debit from an account',
      ],
    ],
    [
      'a table with two columns of long text',
      [
        'Annual service of the boiler   Carried out on the ground floor   120.00',
        'Replacement of two old valves  Carried out in the boiler room    31.00',
      ],
    ],
    [
      'items whose numbers resemble postal codes',
      [
        'Copper pipe        EUR 120.00',
        '10234 Valve        EUR 31.00',
        'Labour             EUR 80.00',
      ],
    ],
    [
      'a stock list whose numbers resemble postal codes',
      ['Copper pipe        12 pcs', '10234 Valve        400', 'Sealing tape       25'],
    ],
    [
      'a label and its value below an address',
      ['Erika Muster', '80333 München', 'IBAN               DE89 3704 0044 0532 0130 00'],
    ],
  ])('joins each row of %s into one line', (_, rows) => {
    expect(readLines(createCells(rows))).toEqual(collapseSpaces(rows));
  });

  it('joins table rows with uneven baselines', () => {
    const lines = createCells(TABLE).flatMap((line, index) =>
      moveWords([line], ({ y }) => ({ y: y + ((index % 3) - 1) * 0.2 * TEXT_HEIGHT })),
    );
    expect(readLines(lines)).toEqual(collapseSpaces(TABLE));
  });

  it.each([-0.04, 0.04])('joins table rows with a slope of %d', (slope) => {
    const lines = moveWords(createCells(TABLE), ({ x, y, width }) => ({
      y: y + slope * (x + width / 2),
    }));
    expect(readLines(lines)).toEqual(collapseSpaces(TABLE));
  });

  it('reads two addresses side by side one after the other', () => {
    const otherAddress = ['Ship to', 'John Smith', '12 Main Street', 'Springfield, IL 62704'];
    const lines = createCells(joinColumns(ADDRESS, otherAddress));
    expect(readLines(lines)).toEqual([...ADDRESS, ...otherAddress]);
  });

  it('reads an address before the labels and values beside it', () => {
    const pairs = ['Invoice   4711', 'Date      04.03.2025', 'Customer  77', 'Amount    12.50'];
    const lines = createCells(joinColumns(ADDRESS, pairs));
    expect(readLines(lines)).toEqual([...ADDRESS, ...collapseSpaces(pairs)]);
  });

  it.each([
    [['Date 04.03.2025', 'Invoice 2025-03-1187', 'Customer 40 221 907']],
    [['Hamburg, 04.03.2025', 'Policy AB-10293']],
    [['Tel. 089 1234567', 'Fax 089 1234568', '04.03.2025']],
    [['Date 18.02.2025']],
  ])('reads an address before the right-aligned block %j beside it', (block) => {
    const rows = ADDRESS.map((line, index) => line.padEnd(30) + (block[index] ?? '').padStart(30));
    expect(readLines(createCells(rows))).toEqual([...ADDRESS, ...block]);
  });

  it('reads the right column of a right-to-left page first', () => {
    const [left, right] = ['שמאל', 'ימין'].map((side) =>
      ['אחת', 'שתיים', 'שלוש'].map((number) => `זאת שורה ${number} בטור ${side}`),
    );
    expect(readLines(createCells(joinColumns(left, right)))).toEqual([...right, ...left]);
  });

  it('joins the cells of a right-to-left row from the right', () => {
    const lines = [createLine('12.50', 0, 0), createLine('2', 20, 0), createLine('قهوة', 40, 0)];
    expect(readLines(lines)).toEqual(['قهوة 2 12.50']);
  });

  it('reads a vertical line in the margin last', () => {
    const marginLine = { words: [{ text: 'COPY', x: 0.01, y: 0.09, width: 0.015, height: 0.06 }] };
    expect(readLines([marginLine, ...createCells(PROSE_A)])).toEqual([...PROSE_A, 'COPY']);
  });

  it.each([{ text: '' }, { width: 0 }, { height: -0.1 }, { x: NaN }, { y: 1.5 }])(
    'drops a word with %p',
    (fields) => {
      expect(readLines(moveWords([createLine('word', 0, 0)], () => fields))).toEqual([]);
    },
  );

  it('clamps a word to the page', () => {
    const word = { text: 'word', x: -0.25, y: 0.5, width: 0.5, height: 0.125 };
    expect(arrangeInReadingOrder([{ words: [word] }], PAGE_SIZE)).toEqual([
      { words: [{ ...word, x: 0, width: 0.25 }] },
    ]);
  });

  it('gives the same result for every order of the input lines', () => {
    const lines = createCells([...joinColumns(PROSE_A, PROSE_B), '', ...TABLE]);
    const property = fc.property(
      fc.shuffledSubarray(lines, { minLength: lines.length }),
      (input) => {
        expect(readLines(input)).toEqual([...PROSE_A, ...PROSE_B, ...collapseSpaces(TABLE)]);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 30 });
  });

  it('returns every word of any layout exactly once', () => {
    const texts = fc.constantFrom(...PROSE_A, ...ADDRESS, '12.50', 'Date:', 'שלום עולם');
    const cells = fc.array(fc.tuple(texts, fc.nat(65), fc.nat(40)), { size: 'medium' });
    const listWords = (lines: TextLine[]) =>
      lines.flatMap(({ words }) => words.map((word) => JSON.stringify(word))).sort();
    const property = fc.property(cells, (input) => {
      const lines = input.map(([text, x, y]) => createLine(text, x, y / 2));
      expect(listWords(arrangeInReadingOrder(lines, PAGE_SIZE))).toEqual(listWords(lines));
    });
    fc.assert(property, { seed: 1 });
  });
});
