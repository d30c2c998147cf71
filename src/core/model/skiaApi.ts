import type { Skia } from '@shopify/react-native-skia';

/** The Skia API object: the native one on a device, CanvasKit's elsewhere. */
export type SkiaApi = typeof Skia;
