import type { SkiaApi } from '../../core/model/skiaApi';

/**
 * Returns the native Skia API with offscreen surfaces whose `dispose` does nothing.
 *
 * In react-native-skia 2.14 a canvas holds a reference to its surface and cannot be disposed. After
 * `surface.dispose()` that is the last reference: the texture no longer counts as memory pressure,
 * and Hermes frees it on a background thread, which corrupts the GPU context. A surface that is
 * garbage-collected instead reports its size, and is freed on the thread that created it.
 * https://github.com/Shopify/react-native-skia/pull/4055
 */
export function createDeviceSkia(nativeSkia: SkiaApi): SkiaApi {
  const surfaceFactory: SkiaApi['Surface'] = {
    Make: (width, height) => nativeSkia.Surface.Make(width, height),
    MakeFromNativeTexture: (pointer) => nativeSkia.Surface.MakeFromNativeTexture(pointer),
    MakeOffscreen(...parameters) {
      const surface = nativeSkia.Surface.MakeOffscreen(...parameters);
      if (surface) surface.dispose = () => undefined;
      return surface;
    },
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
