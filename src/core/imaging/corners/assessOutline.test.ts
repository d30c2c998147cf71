import { loadSkia } from '../../../../dev/node/loadSkia';
import { drawPage } from '../../../../test/imaging/drawPage';
import { getRectCorners } from '../../model/geometry';
import { createMask } from '../regions';
import { readPixels } from '../skia/pixels';
import { addsPrintedBand } from './assessOutline';

const SIZE = { width: 100, height: 100 };
const TABLE_COLOR = '#282828';

test.each([
  [true, '#901010'],
  [false, TABLE_COLOR],
])(
  "addsPrintedBand is %s for a band of %s with one end at the photo's border",
  async (expected, color) => {
    const fills = [{ rect: { x: 0.1, y: 0.1, width: 0.88, height: 0.1 }, color }];
    const { source } = drawPage(await loadSkia(), { size: SIZE, paperColor: TABLE_COLOR, fills });
    const layers = { surfaces: readPixels(source), strokeMask: createMask(SIZE, []) };
    const corners = getRectCorners({ x: 10, y: 20, width: 88, height: 70 });
    const larger = getRectCorners({ x: 10, y: 10, width: 88, height: 80 });
    expect(addsPrintedBand(layers, corners, larger)).toBe(expected);
  },
);
