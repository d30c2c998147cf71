import { useState } from 'react';
import type { Point, Rect } from '../../core/model/geometry';
import { isConfirmingScribble } from '../../core/redaction/redactionGeometry';

export type DrawingStep = 'drawBox' | 'scribble' | 'scribbleMore';

/** The rectangle between its drag and its scribble. It is never stored, and hides nothing. */
export interface UnconfirmedBox {
  rect: Rect | null;
  step: DrawingStep;
  setRect(rect: Rect): void;
  applyScribble(points: Point[]): void;
  confirmBox(): void;
  removeBox(): void;
}

export function useUnconfirmedBox(redactRect: (rect: Rect) => Promise<void>): UnconfirmedBox {
  const [rect, setRect] = useState<Rect | null>(null);
  const [isScribbleRejected, setIsScribbleRejected] = useState(false);
  const scribbleStep = isScribbleRejected ? 'scribbleMore' : 'scribble';

  function removeBox(): void {
    setRect(null);
    setIsScribbleRejected(false);
  }

  function confirmBox(): void {
    if (rect) void redactRect(rect).then(removeBox);
  }

  function applyScribble(points: Point[]): void {
    if (!rect) return;
    if (isConfirmingScribble(rect, points)) confirmBox();
    else setIsScribbleRejected(true);
  }

  return {
    rect,
    step: rect ? scribbleStep : 'drawBox',
    setRect,
    applyScribble,
    confirmBox,
    removeBox,
  };
}
