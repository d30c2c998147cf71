import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import type { SkiaApi } from '../../src/core/model/skiaApi';

let skiaPromise: Promise<SkiaApi> | undefined;

/** The Skia API object on Node. It renders on the CPU through CanvasKit. */
export function loadSkia(): Promise<SkiaApi> {
  // The package declares the same types once for each of its builds.
  skiaPromise ??= initializeCanvasKit().then(
    (canvasKit) => JsiSkApi(canvasKit) as unknown as SkiaApi,
  );
  return skiaPromise;
}
