import { createStrokeFixture } from '../../../test/markup/markupFixtures';
import { eraseStrokes } from './eraseStrokes';

const LINE = createStrokeFixture([
  [0, 100],
  [200, 100],
]);

function createTap(x: number, y: number) {
  return { start: { x, y }, end: { x, y }, radius: 10 };
}

describe('eraseStrokes', () => {
  it('erases a stroke whose edge is within radius, also between two points', () => {
    expect(eraseStrokes([LINE], createTap(100, 115))).toEqual([]);
  });

  it('returns the same array when no edge is within radius', () => {
    const strokes = [LINE];

    expect(eraseStrokes(strokes, createTap(100, 116))).toBe(strokes);
  });

  it('keeps a stroke when only its bounds contain the eraser', () => {
    const diagonal = createStrokeFixture([
      [0, 0],
      [200, 200],
    ]);

    expect(eraseStrokes([diagonal], createTap(150, 50))).toEqual([diagonal]);
  });

  it('erases a stroke that lies between start and end', () => {
    const move = { start: { x: 100, y: 0 }, end: { x: 100, y: 300 }, radius: 10 };

    expect(eraseStrokes([LINE], move)).toEqual([]);
  });

  it('erases a dot', () => {
    expect(eraseStrokes([createStrokeFixture([[50, 50]]), LINE], createTap(55, 55))).toEqual([
      LINE,
    ]);
  });
});
