import { z } from 'zod';
import { quadSchema, rotationSchema } from './geometry';

export const PAGE_MODES = ['document', 'bw', 'photo'] as const;
export const pageModeSchema = z.enum(PAGE_MODES);
export type PageMode = z.infer<typeof pageModeSchema>;

/** How a source image becomes a page image. The steps apply in the order of the fields. */
const pageGeometrySchema = z.object({
  /** The page's corners in the source image, or null for the whole image. */
  corners: quadSchema.nullable(),
  /** The small clockwise turn that makes the text lines horizontal. */
  skewDegrees: z.number(),
  rotation: rotationSchema,
});
export type PageGeometry = z.infer<typeof pageGeometrySchema>;

export const IDENTITY_GEOMETRY: PageGeometry = { corners: null, skewDegrees: 0, rotation: 0 };

/** An upright JPEG in private storage. It is never changed. */
export const storedImageSchema = z.object({
  path: z.string(),
  width: z.number(),
  height: z.number(),
});
export type StoredImage = z.infer<typeof storedImageSchema>;

/** Anchored in the source image, so it covers the same content under every PageGeometry. */
const redactionSchema = z.object({
  id: z.string(),
  sourceCorners: quadSchema,
  /** The QR codes that it touched. After an edit, the reader may no longer find them. */
  qrCodeCorners: z.array(quadSchema),
  /** The text that it hid, kept to filter derived values. It is removed with the Draft. */
  hiddenTexts: z.array(z.string()),
});
export type Redaction = z.infer<typeof redactionSchema>;

/** Describes the stored Recognition. It is stale when `key` differs from `computeRecognitionKey`. */
const pageRecognitionSchema = z.object({
  key: z.string(),
  revision: z.string(),
  hasTextFailed: z.boolean(),
  hasQrReadingFailed: z.boolean(),
});

/** Describes the stored output files. They are stale when `key` differs from `computeOutputKey`. */
const pageOutputSchema = z.object({
  key: z.string(),
  revision: z.string(),
  width: z.number(),
  height: z.number(),
  rotation: rotationSchema,
  byteCount: z.number(),
  wordCount: z.number(),
  /** Redacted. It names the Draft on Home, which reads no Recognition. */
  firstLine: z.string().nullable(),
  isBlank: z.boolean(),
});

export const pageSchema = z.object({
  id: z.string(),
  mode: pageModeSchema,
  source: storedImageSchema,
  /** True for the document scanner's output and PDF pages, whose corners are not searched. */
  isSourceCropped: z.boolean(),
  /** Null until the page has been analyzed. */
  detectedGeometry: pageGeometrySchema.nullable(),
  manualCorners: quadSchema.nullable(),
  manualRotation: rotationSchema.nullable(),
  redactions: z.array(redactionSchema),
  recognition: pageRecognitionSchema.nullable(),
  output: pageOutputSchema.nullable(),
  /** The output key whose processing threw. The queue skips the page until the key changes. */
  failedOutputKey: z.string().nullable(),
});
export type Page = z.infer<typeof pageSchema>;

export function createPage(fields: Pick<Page, 'id' | 'mode' | 'source' | 'isSourceCropped'>): Page {
  return {
    ...fields,
    detectedGeometry: null,
    manualCorners: null,
    manualRotation: null,
    redactions: [],
    recognition: null,
    output: null,
    failedOutputKey: null,
  };
}

/** The user's crop and rotation override the detected ones. Photo mode ignores detection. */
export function resolvePageGeometry(page: Page): PageGeometry {
  const detected = page.mode === 'photo' ? null : page.detectedGeometry;
  const { corners, skewDegrees, rotation } = detected ?? IDENTITY_GEOMETRY;
  return {
    corners: page.manualCorners ?? corners,
    skewDegrees: page.manualCorners ? 0 : skewDegrees,
    rotation: page.manualRotation ?? rotation,
  };
}
