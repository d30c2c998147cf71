import type { Point, Size } from '../../src/core/model/geometry';
import type { TextElement } from './drawText';

/** Filled, unless it has a `strokeWidth`. */
export interface ShapeElement {
  svgPath: string;
  color: string;
  strokeWidth?: number;
}

export interface QrCodeElement extends Point {
  payload: string;
  side: number;
}

export type PageElement = TextElement | ShapeElement | QrCodeElement;

/** The source of both a sample's image and its word boxes. Lengths are in points. */
export interface SamplePage {
  size: Size;
  backgroundColor: string;
  elements: PageElement[];
}

export const RECIPIENT_ADDRESS = ['Sample Customer', '12 Example Street', '10115 Berlin'];

const LEFT_MARGIN = 50;
const RIGHT_MARGIN = 545;
export const BODY_STYLE = { x: LEFT_MARGIN, fontSize: 14 };
export const RIGHT_ALIGNED = { x: RIGHT_MARGIN, alignment: 'right' } as const;

const LINE_HEIGHT = 24;
const TABLE_ROW_HEIGHT = 35;

export function createA4Page(footer: string, elements: PageElement[]): SamplePage {
  return {
    size: { width: 595, height: 842 },
    backgroundColor: '#FDFDFB',
    elements: [
      ...elements,
      { text: footer, x: LEFT_MARGIN, y: 797, fontSize: 11, color: '#555A63' },
    ],
  };
}

export function createHeading(text: string, y: number): TextElement {
  return { text, x: LEFT_MARGIN, y, fontSize: 21, isBold: true };
}

export function createParagraph(
  y: number,
  lines: string[],
  style: Partial<TextElement> = {},
): TextElement[] {
  return lines.map((text, index) => ({
    ...BODY_STYLE,
    ...style,
    text,
    y: y + index * LINE_HEIGHT,
  }));
}

/** The last row is bold. */
export function createTable(top: number, rows: [label: string, value: string][]): PageElement[] {
  return rows.flatMap(([label, value], rowIndex) => {
    const y = top + rowIndex * TABLE_ROW_HEIGHT;
    const style = { ...BODY_STYLE, y, isBold: rowIndex === rows.length - 1 };
    return [
      { ...style, text: label },
      { ...style, ...RIGHT_ALIGNED, text: value },
      { svgPath: `M${LEFT_MARGIN} ${y + 13}H${RIGHT_MARGIN}`, color: '#A9ADB4', strokeWidth: 1 },
    ];
  });
}
