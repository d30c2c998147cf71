import type { SkiaApi } from '../../core/model/skiaApi';
import { createDeviceSkia } from './createDeviceSkia';

/** As on a device, the members are inherited and the objects have no properties of their own. */
function createNativeSkia(prototype: object): SkiaApi {
  return Object.create(prototype);
}

test('leaves a disposed offscreen surface to the garbage collector', () => {
  const dispose = jest.fn();
  const nativeSurface = Object.create({ dispose });
  const skia = createDeviceSkia(
    createNativeSkia({ Surface: { MakeOffscreen: () => nativeSurface } }),
  );

  const surface = skia.Surface.MakeOffscreen(1, 1);
  surface?.dispose();

  expect(surface).toBe(nativeSurface);
  expect(dispose).not.toHaveBeenCalled();
});

test('returns null when the native MakeOffscreen fails', () => {
  const skia = createDeviceSkia(createNativeSkia({ Surface: { MakeOffscreen: () => null } }));

  expect(skia.Surface.MakeOffscreen(1, 1)).toBeNull();
});

test('calls a method with the native object as this', () => {
  const nativeSkia = createNativeSkia({ Paint: jest.fn().mockReturnThis() });

  expect(createDeviceSkia(nativeSkia).Paint()).toBe(nativeSkia);
});

test('calls a getter with the native object as this', () => {
  const nativeSkia = createNativeSkia({
    get Image() {
      return this;
    },
  });

  expect(createDeviceSkia(nativeSkia).Image).toBe(nativeSkia);
});
