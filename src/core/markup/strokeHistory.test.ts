import { createStrokeFixture } from '../../../test/markup/markupFixtures';
import type { Stroke } from '../model/markup';
import { applyStrokeAction, createStrokeHistory, type StrokeAction } from './strokeHistory';

const [FIRST, SECOND, THIRD] = [100, 200, 300].map((x) => createStrokeFixture([[x, 0]]));
const ADD_THIRD: StrokeAction = { type: 'add', stroke: THIRD };
const UNDO: StrokeAction = { type: 'undo' };
const REDO: StrokeAction = { type: 'redo' };
const COMMIT_ERASURE: StrokeAction = { type: 'commitErasure' };

function createEraseAction({ points: [point] }: Stroke): StrokeAction {
  return { type: 'erase', move: { start: point, end: point, radius: 1 } };
}

/** The visible strokes after `actions`, starting from FIRST and SECOND. */
function applyActions(...actions: StrokeAction[]) {
  return actions.reduce(applyStrokeAction, createStrokeHistory([FIRST, SECOND])).visibleStrokes;
}

describe('applyStrokeAction', () => {
  it('undoes an added stroke, but not the initial ones', () => {
    expect(applyActions(ADD_THIRD, UNDO, UNDO)).toEqual([FIRST, SECOND]);
  });

  it('redoes an undone stroke once', () => {
    expect(applyActions(ADD_THIRD, UNDO, REDO, REDO)).toEqual([FIRST, SECOND, THIRD]);
  });

  it('clears redoStack on the next change', () => {
    expect(applyActions(ADD_THIRD, UNDO, createEraseAction(FIRST), COMMIT_ERASURE, REDO)).toEqual([
      SECOND,
    ]);
  });

  it('hides a stroke before the erasure is committed', () => {
    expect(applyActions(createEraseAction(FIRST))).toEqual([SECOND]);
  });

  it('undoes all strokes of one erasure together, in their order', () => {
    const erasure = [createEraseAction(SECOND), createEraseAction(FIRST), COMMIT_ERASURE];

    expect(applyActions(...erasure, UNDO)).toEqual([FIRST, SECOND]);
  });

  it('restores the strokes of a cancelled erasure', () => {
    expect(applyActions(createEraseAction(FIRST), { type: 'cancelErasure' })).toEqual([
      FIRST,
      SECOND,
    ]);
  });

  it('adds no undo step for an erasure that touched nothing', () => {
    expect(applyActions(ADD_THIRD, COMMIT_ERASURE, UNDO)).toEqual([FIRST, SECOND]);
  });
});
