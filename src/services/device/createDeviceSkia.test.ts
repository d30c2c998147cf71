import { loadSkia } from '../../../dev/node/loadSkia';
import { drawPage } from '../../../test/imaging/drawPage';
import { renderLayers } from '../../../test/imaging/renderLayers';
import { IDENTITY_GEOMETRY, PAGE_MODES } from '../../core/model/page';
import type { SkiaApi } from '../../core/model/skiaApi';
import { createDeviceSkia } from './createDeviceSkia';

/** As on a device, the members are inherited and the objects have no properties of their own. */
function createNativeSkia(prototype: object): SkiaApi {
  return Object.create(prototype);
}

test.each(PAGE_MODES)('renders the same layers as unpooled surfaces in mode %s', async (mode) => {
  const skia = await loadSkia();
  const options = {
    ...drawPage(skia, { paperColor: 'rgb(225, 205, 160)' }),
    mode,
    geometry: { ...IDENTITY_GEOMETRY, skewDegrees: 2 },
    redactionRects: [{ x: 0.2, y: 0.2, width: 0.3, height: 0.1 }],
  };

  const pooledPage = await renderLayers(createDeviceSkia(skia), options);

  expect(pooledPage).toEqual(await renderLayers(skia, options));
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
