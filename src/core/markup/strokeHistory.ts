import type { Stroke } from '../model/markup';
import { eraseStrokes, type EraserMove } from './eraseStrokes';

export interface StrokeHistory {
  strokes: Stroke[];
  /** `strokes` without those that the unfinished eraser gesture has touched. */
  visibleStrokes: Stroke[];
  undoStack: Stroke[][];
  redoStack: Stroke[][];
}

export type StrokeAction =
  | { type: 'add'; stroke: Stroke }
  | { type: 'erase'; move: EraserMove }
  | { type: 'commitErasure' | 'cancelErasure' | 'undo' | 'redo' };

export function createStrokeHistory(
  strokes: Stroke[],
  undoStack: Stroke[][] = [],
  redoStack: Stroke[][] = [],
): StrokeHistory {
  return { strokes, visibleStrokes: strokes, undoStack, redoStack };
}

/** Returns `history` itself when `action` changes nothing. */
export function applyStrokeAction(history: StrokeHistory, action: StrokeAction): StrokeHistory {
  const { strokes, visibleStrokes, undoStack, redoStack } = history;
  const showStrokes = (nextStrokes: Stroke[]): StrokeHistory =>
    nextStrokes === visibleStrokes ? history : { ...history, visibleStrokes: nextStrokes };

  switch (action.type) {
    case 'add':
      return createStrokeHistory([...strokes, action.stroke], [strokes, ...undoStack]);
    case 'erase':
      return showStrokes(eraseStrokes(visibleStrokes, action.move));
    case 'cancelErasure':
      return showStrokes(strokes);
    case 'commitErasure':
      if (visibleStrokes === strokes) return history;
      return createStrokeHistory(visibleStrokes, [strokes, ...undoStack]);
    case 'undo':
      if (undoStack.length === 0) return history;
      return createStrokeHistory(undoStack[0], undoStack.slice(1), [strokes, ...redoStack]);
    case 'redo':
      if (redoStack.length === 0) return history;
      return createStrokeHistory(redoStack[0], [strokes, ...undoStack], redoStack.slice(1));
  }
}
