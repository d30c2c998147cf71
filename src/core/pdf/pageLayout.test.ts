import { computeAutomaticPageSize, computePageLayout } from './pageLayout';

describe('computeAutomaticPageSize', () => {
  it.each([
    ['A4', 2480, 3508, 595, 842],
    ['landscape A4', 3508, 2480, 842, 595],
    ['A4 cropped 2% short', 1000, 1386, 595, 842],
    ['Letter', 2550, 3300, 612, 792],
    ['landscape Letter', 1100, 850, 792, 612],
    ['a 4:3 photo', 4000, 3000, 794, 595],
    ['a square', 50, 50, 595, 595],
    ['a long receipt', 800, 8000, 227, 2268],
    ['a strip beyond the limit of PDF', 80, 8000, 144, 14400],
  ])('sizes %s of %d × %d pixels as %d × %d pt', (_, width, height, ...expectedSize) => {
    const size = computeAutomaticPageSize({ width, height });
    expect([size.width, size.height].map(Math.round)).toEqual(expectedSize);
  });
});

describe('computePageLayout', () => {
  it('stretches an image that is 6% short over the chosen paper', () => {
    const { imageBounds } = computePageLayout({ width: 1000, height: 1220 }, 'letter');
    expect(imageBounds).toEqual({ x: 0, y: 0, width: 612, height: 792 });
  });

  it('centers a receipt on the chosen paper without distortion', () => {
    const { imageBounds } = computePageLayout({ width: 500, height: 2000 }, 'letter');
    expect(imageBounds).toEqual({ x: 207, y: 0, width: 198, height: 792 });
  });

  it('keeps the proportions of A4 on Letter paper', () => {
    const { imageBounds } = computePageLayout({ width: 2480, height: 3508 }, 'letter');
    expect(imageBounds.height / imageBounds.width).toBeCloseTo(Math.SQRT2);
  });

  it('turns the chosen paper for a landscape image', () => {
    const { pageSize } = computePageLayout({ width: 400, height: 300 }, 'legal');
    expect(pageSize).toEqual({ width: 1008, height: 612 });
  });
});
