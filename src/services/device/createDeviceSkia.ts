import type { SkiaApi } from '../../core/model/skiaApi';
import { createSurfacePool } from './createSurfacePool';

/** The native Skia API with pooled offscreen surfaces. A worklet cannot capture the result. */
export function createDeviceSkia(nativeSkia: SkiaApi): SkiaApi {
  const nativeFactory = nativeSkia.Surface;
  const surfaceFactory: SkiaApi['Surface'] = {
    Make: (width, height) => nativeFactory.Make(width, height),
    MakeFromNativeTexture: (pointer) => nativeFactory.MakeFromNativeTexture(pointer),
    MakeOffscreen: createSurfacePool((width, height) => nativeFactory.MakeOffscreen(width, height)),
  };

  // The members are on a prototype and need the native object as `this`, so it cannot be spread.
  return new Proxy(nativeSkia, {
    get(target, name) {
      if (name === 'Surface') return surfaceFactory;
      const member: unknown = Reflect.get(target, name);
      return typeof member === 'function' ? member.bind(target) : member;
    },
  });
}
