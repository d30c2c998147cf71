import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { drawImage } from '../../dev/node/rasterImage';
import { createPaint } from '../../dev/samples/drawText';
import {
  chainHomographies,
  createScaling,
  createSquareToQuad,
} from '../../src/core/imaging/geometry/homography';
import { createDirection } from '../../src/core/imaging/geometry/line';
import { drawWarpedImage } from '../../src/core/imaging/page/renderPageImage';
import { getRectCorners, type Quad, type Size } from '../../src/core/model/geometry';
import type { SkiaApi } from '../../src/core/model/skiaApi';
import { drawShadow } from './drawPage';

export const PHOTO_SIZE: Size = { width: 420, height: 560 };
const GRAIN_STREAK_COUNT = 900;

interface CameraPose {
  /** The sheet's height over its width. */
  elongation: number;
  tiltDegrees: number;
  /** How far the sheet is turned clockwise on the table. */
  turnDegrees?: number;
  /** In sheet widths. */
  distance?: number;
  /** In photo diagonals. */
  focalLength?: number;
}

interface Scene {
  tableColor: string;
  plankCount?: number;
  hasGrain?: boolean;
  hasShadow?: boolean;
}

/** The normalized corners of a sheet in a pinhole camera's photo of PHOTO_SIZE. */
export function projectSheet({
  elongation,
  tiltDegrees,
  turnDegrees = 0,
  distance = 1.9,
  focalLength = 0.62,
}: CameraPose): Quad {
  const { width, height } = PHOTO_SIZE;
  const [turn, tilt] = [createDirection(turnDegrees), createDirection(tiltDegrees)];
  const sheet = getRectCorners({ x: -0.5, y: -elongation / 2, width: 1, height: elongation });
  return sheet.map(({ x, y }) => {
    const onTable = { x: x * turn.x - y * turn.y, y: x * turn.y + y * turn.x };
    const scale = (focalLength * Math.hypot(width, height)) / (distance - onTable.y * tilt.y);
    return { x: 0.5 + (scale * onTable.x) / width, y: 0.5 + (scale * onTable.y * tilt.x) / height };
  }) as Quad;
}

function drawTable(
  skia: SkiaApi,
  canvas: SkCanvas,
  { tableColor, plankCount = 0, hasGrain }: Scene,
): void {
  const { width, height } = PHOTO_SIZE;
  canvas.clear(skia.Color(tableColor));
  const jointPaint = createPaint(skia, 'rgba(0, 0, 0, 0.6)');
  const grainPaint = createPaint(skia, 'rgba(0, 0, 0, 0.13)');
  for (let index = 0; index < plankCount; index++) {
    const x = ((index + 0.3) * width) / plankCount;
    canvas.drawRect({ x, y: 0, width: 2, height }, jointPaint);
    if (index % 2 === 0)
      canvas.drawRect({ x, y: 0, width: width / plankCount, height }, grainPaint);
  }
  for (let index = 0; hasGrain && index < GRAIN_STREAK_COUNT; index++) {
    const [x, y] = [(index ** 2 * 37.1) % width, (index ** 2 * 91.7) % height];
    canvas.drawRect({ x, y, width: 1 + (index % 3), height: 5 + (index % 40) }, grainPaint);
  }
}

/** A photo of PHOTO_SIZE in which `page` lies at `corners` on a table. */
export function drawPhoto(skia: SkiaApi, page: SkImage, corners: Quad, scene: Scene): SkImage {
  return drawImage(skia, PHOTO_SIZE, (canvas) => {
    drawTable(skia, canvas, scene);
    drawWarpedImage(
      canvas,
      page,
      chainHomographies(createSquareToQuad(corners), createScaling(PHOTO_SIZE)),
    );
    if (scene.hasShadow) drawShadow(skia, canvas, PHOTO_SIZE);
  });
}
