import { useRef, useState } from 'react';
import {
  applyStrokeAction,
  createStrokeHistory,
  type StrokeAction,
  type StrokeHistory,
} from '../../core/markup/strokeHistory';
import type { Stroke } from '../../core/model/markup';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import { createStrokeWriter } from '../../workflows/markup/strokeFile';

/** Stores the strokes after each change. Unlike useReducer, it renders only when they change. */
export function useStrokeHistory(
  markupId: string,
  storedStrokes: Stroke[],
): [StrokeHistory, (action: StrokeAction) => void] {
  const runtime = useRuntime();
  const showError = useShowError();
  const [writeStrokes] = useState(() => createStrokeWriter(runtime, markupId));
  const [history, setHistory] = useState(() => createStrokeHistory(storedStrokes));
  const historyRef = useRef(history);

  function dispatchAction(action: StrokeAction): void {
    const previous = historyRef.current;
    const next = applyStrokeAction(previous, action);
    if (next === previous) return;
    historyRef.current = next;
    setHistory(next);
    if (next.strokes !== previous.strokes) writeStrokes(next.strokes).catch(showError);
  }

  return [history, dispatchAction];
}
