import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
} from '@shopify/react-native-skia/lib/commonjs/skia/types';
import { AppError } from '../../src/core/model/appError';
import type { Rotation, Size } from '../../src/core/model/geometry';
import type { SkiaApi } from '../../src/core/model/skiaApi';

const JPEG_QUALITY = 95;

export const RGBA_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

export interface RgbaPixels extends Size {
  data: Uint8ClampedArray;
}

/** Passes `image` to `read`, and disposes of it afterwards. */
export function consumeImage<Result>(image: SkImage, read: (image: SkImage) => Result): Result {
  try {
    return read(image);
  } finally {
    image.dispose();
  }
}

/** CanvasKit applies the EXIF orientation, and decodes the pixels on first use. */
export function openImage(skia: SkiaApi, bytes: Uint8Array): SkImage {
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes));
  if (!image) throw new AppError('unreadableFile', `no codec accepts the ${bytes.length} bytes`);
  return image;
}

/** Runs `draw` on a white canvas of `size`. */
export function drawImage(skia: SkiaApi, size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`cannot allocate a ${size.width} × ${size.height} surface`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color('white'));
    draw(canvas);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** Scales `image` to `size` over white, then turns it clockwise by `rotation`. */
export function transformImage(
  skia: SkiaApi,
  image: SkImage,
  { size = image.getImageInfo(), rotation = 0 }: { size?: Size; rotation?: Rotation },
): SkImage {
  const { width, height } = size;
  const outputSize = rotation % 180 === 0 ? size : { width: height, height: width };
  return drawImage(skia, outputSize, (canvas) => {
    canvas.translate(outputSize.width / 2, outputSize.height / 2);
    canvas.rotate(rotation, 0, 0);
    canvas.drawImageRectOptions(
      image,
      skia.XYWHRect(0, 0, image.width(), image.height()),
      skia.XYWHRect(-width / 2, -height / 2, width, height),
      FilterMode.Linear,
      MipmapMode.Nearest,
    );
  });
}

export function encodeJpeg(image: SkImage): Uint8Array {
  return image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
}

/** Decodes `bytes`, applies `transformImage`, and encodes the result as a JPEG. */
export function transcodeImage(
  skia: SkiaApi,
  bytes: Uint8Array,
  transform: { size?: Size; rotation?: Rotation },
): Uint8Array {
  return consumeImage(openImage(skia, bytes), (image) =>
    consumeImage(transformImage(skia, image, transform), encodeJpeg),
  );
}

export function readRgbaPixels(image: SkImage): RgbaPixels {
  const size = { width: image.width(), height: image.height() };
  const pixels = image.readPixels(0, 0, { ...size, ...RGBA_FORMAT });
  if (!pixels) throw new AppError('unreadableFile', 'readPixels returned null');
  return { ...size, data: new Uint8ClampedArray(pixels.buffer, pixels.byteOffset, pixels.length) };
}
