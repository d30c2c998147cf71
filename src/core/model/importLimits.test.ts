import { computeNormalizedSize, computePdfPagePixelSize } from './importLimits';

describe('computeNormalizedSize', () => {
  it('keeps a 12 MP photo at its size', () => {
    expect(computeNormalizedSize({ width: 4000, height: 3000 })).toEqual({
      width: 4000,
      height: 3000,
    });
  });

  it('scales a 200 MP photo to 16 MP', () => {
    const { width, height } = computeNormalizedSize({ width: 16320, height: 12240 });
    expect((width * height) / 1e6).toBeCloseTo(16, 1);
  });

  it('limits the long side of a receipt to 8192 pixels', () => {
    expect(computeNormalizedSize({ width: 1000, height: 10240 })).toEqual({
      width: 800,
      height: 8192,
    });
  });

  it('throws imageTooLarge above 250 MP', () => {
    expect(() => computeNormalizedSize({ width: 20000, height: 15000 })).toThrow(
      expect.objectContaining({ code: 'imageTooLarge' }),
    );
  });
});

describe('computePdfPagePixelSize', () => {
  it('rasterizes a Letter page at 300 dpi', () => {
    expect(computePdfPagePixelSize({ width: 612, height: 792 })).toEqual({
      width: 2550,
      height: 3300,
    });
  });

  it('keeps a 2484 × 3525 pt page within the pixel count of an A4 page', () => {
    const { width, height } = computePdfPagePixelSize({ width: 2484, height: 3525 });
    expect(width * height).toBeLessThan(8_730_000);
  });
});
