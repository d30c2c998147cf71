import type { SkSurface } from '@shopify/react-native-skia';
import { ClipOp } from '@shopify/react-native-skia/lib/commonjs/skia/types';
import type { Size } from '../../core/model/geometry';
import { MAX_IMAGE_SIDE } from '../../core/model/importLimits';

type MakeSurface = (width: number, height: number) => SkSurface | null;

/**
 * A request uses the first size that holds it, because a phone's GPU loads and stores the whole
 * surface in every pass. The last three take 100 MiB each, and one of them holds any 16.3 MP image.
 */
const BACKING_SIZES: Size[] = [
  { width: 512, height: 512 },
  { width: 2048, height: 2048 },
  { width: 5120, height: 5120 },
  { width: 3200, height: MAX_IMAGE_SIDE },
  { width: MAX_IMAGE_SIDE, height: 3200 },
];

/** The top left of `backingSurface` as a surface of its own. Its snapshots are copies. */
function createSubsurface(
  backingSurface: SkSurface,
  { width, height }: Size,
  onDispose: () => void,
): SkSurface {
  const bounds = { x: 0, y: 0, width, height };
  const canvas = backingSurface.getCanvas();
  const saveCount = canvas.save();
  canvas.clipRect(bounds, ClipOp.Intersect, false);

  function releaseSurface(): void {
    canvas.restoreToCount(saveCount);
    onDispose();
  }

  return {
    __typename__: 'Surface',
    width: () => width,
    height: () => height,
    getCanvas: () => canvas,
    makeImageSnapshot: (snapshotBounds = bounds) =>
      backingSurface.makeImageSnapshot(snapshotBounds),
    flush: (isSynchronous) => backingSurface.flush(isSynchronous),
    getNativeTextureUnstable: () => backingSurface.getNativeTextureUnstable(),
    dispose: releaseSurface,
    [Symbol.dispose]: releaseSurface,
  };
}

/**
 * Returns a replacement for `makeSurface` that reuses a few surfaces and never frees one.
 *
 * react-native-skia 2.14 cannot free a GPU surface safely. Its canvas holds a reference to it and
 * has no `dispose`, so Hermes can drop the last reference on its garbage collector's thread, which
 * corrupts the GPU context. https://github.com/Shopify/react-native-skia/pull/4055
 */
export function createSurfacePool(makeSurface: MakeSurface): MakeSurface {
  const pools = BACKING_SIZES.map((size) => ({ ...size, idleSurfaces: [] as SkSurface[] }));
  return (width, height) => {
    const pool = pools.find((size) => width <= size.width && height <= size.height);
    if (!pool) return null;
    const backingSurface = pool.idleSurfaces.pop() ?? makeSurface(pool.width, pool.height);
    if (!backingSurface) return null;
    return createSubsurface(backingSurface, { width, height }, () =>
      pool.idleSurfaces.push(backingSurface),
    );
  };
}
