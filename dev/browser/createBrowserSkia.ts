import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import type { CanvasKit, GrDirectContext, Image } from 'canvaskit-wasm';
import type { SkiaApi } from '../../src/core/model/skiaApi';

/** CanvasKit reads an image through the current WebGL context, which an on-screen Canvas changes. */
function bindImageToContext(image: Image, gpuContext: GrDirectContext): Image {
  const bindMethod =
    <Arguments extends unknown[], Result>(method: (...parameters: Arguments) => Result) =>
    (...parameters: Arguments): Result => {
      // Every method of a GrDirectContext makes it current, and setCurrentContext is not public.
      gpuContext.getResourceCacheLimitBytes();
      return method.apply(image, parameters);
    };
  image.readPixels = bindMethod(image.readPixels);
  image.encodeToBytes = bindMethod(image.encodeToBytes);
  image.delete = bindMethod(image.delete);
  return image;
}

/**
 * A Skia API object whose offscreen surfaces share one GPU context, as on a phone. The library's
 * own opens a WebGL context for each surface, and an image cannot move between contexts.
 */
export function createBrowserSkia(canvasKit: CanvasKit): SkiaApi {
  const skia = JsiSkApi(canvasKit);
  const contextHandle = canvasKit.GetWebGLContext(new OffscreenCanvas(1, 1));
  const gpuContext = contextHandle ? canvasKit.MakeWebGLContext(contextHandle) : null;
  const surfaceFactory: Partial<typeof skia.Surface> = {
    Make: (width, height) => skia.Surface.Make(width, height),
    MakeOffscreen: (width, height) => {
      if (!gpuContext) return skia.Surface.Make(width, height);
      const surface = canvasKit.MakeRenderTarget(gpuContext, width, height);
      if (!surface) return null;
      const makeSnapshot = surface.makeImageSnapshot.bind(surface);
      surface.makeImageSnapshot = (bounds) => bindImageToContext(makeSnapshot(bounds), gpuContext);
      return new JsiSkSurface(canvasKit, surface);
    },
  };
  // The package declares the same types once for each of its builds.
  return { ...skia, Surface: surfaceFactory } as unknown as SkiaApi;
}
