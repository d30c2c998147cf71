/** The screen reader's alternative to dragging a page. */
export type MoveAction = 'earlier' | 'first' | 'later' | 'last';

export function listMoveActions({
  isFirst,
  isLast,
}: {
  isFirst: boolean;
  isLast: boolean;
}): MoveAction[] {
  const actions: MoveAction[] = [];
  if (!isFirst) actions.push('earlier', 'first');
  if (!isLast) actions.push('later', 'last');
  return actions;
}

export function computeTargetIndex(
  action: MoveAction,
  pageIndex: number,
  pageCount: number,
): number {
  return { earlier: pageIndex - 1, first: 0, later: pageIndex + 1, last: pageCount - 1 }[action];
}
