import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import type { Point, Rect } from '../../src/core/model/geometry';
import { spacing } from '../../src/theme/metrics';
import { FIXTURE_SIZE } from '../fixtures/pageMarker';
import { pressControl } from '../support/renderApp';

const MARGIN = spacing.lg;

/** Continues from the Page editor. The view shows a page fixture at one point a pixel. */
export async function openRedactView() {
  await pressControl('Redact');
  await screen.findByText('Drag a box over what you want to hide');
  const layout = {
    width: FIXTURE_SIZE.width + 2 * MARGIN,
    height: FIXTURE_SIZE.height + 2 * MARGIN,
  };
  await fireEvent(screen.getByTestId('zoomable-view'), 'layout', { nativeEvent: { layout } });
}

async function drawStroke(points: Point[]) {
  const [start, ...rest] = points.map(({ x, y }) => ({
    x: MARGIN + x * FIXTURE_SIZE.width,
    y: MARGIN + y * FIXTURE_SIZE.height,
  }));
  await act(async () => {
    const gesture = createGestureController('stroke-gesture');
    gesture.begin(start);
    gesture.activate(start);
    for (const point of rest) gesture.update(point);
    gesture.end();
  });
}

export async function dragBox({ x, y, width, height }: Rect) {
  await drawStroke([
    { x, y },
    { x: x + width, y: y + height },
  ]);
  await screen.findByText('Now scribble over the box to black it out');
}

/** Draws a zigzag whose bounding box is the rectangle. */
export function scribbleOver({ x, y, width, height }: Rect) {
  return drawStroke([
    { x, y },
    { x: x + width / 2, y: y + height },
    { x: x + width, y },
  ]);
}
