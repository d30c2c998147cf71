import type { Rect, Rotation, Size } from './geometry';
import type { PaymentCode } from './paymentCode';

/** One word and its bounds on the page. `text` is in logical order and has no whitespace. */
export interface TextBox extends Rect {
  text: string;
}

/** The words of one printed line, in logical order. */
export interface TextLine {
  words: TextBox[];
}

export interface QrCode {
  /** The message in the code's own character set, without segment headers. Empty if undecodable. */
  bytes: number[];
  bounds: Rect;
}

/** The text of a page in reading order. `width` and `height` are the page image's pixels. */
export interface PageText extends Size {
  lines: TextLine[];
}

/** Everything that was read from a page, before redaction. */
export interface Recognition extends PageText {
  qrCodes: QrCode[];
  /** The clockwise turn that makes most of the text upright. The default is 0. */
  uprightRotation?: Rotation;
}

declare const redactedBrand: unique symbol;

/** Only `core/redaction` creates this type, so no consumer can receive unredacted text. */
export type RedactedPageText = PageText & { readonly [redactedBrand]: true };

/** A region of one page of a Draft. `pageIndex` starts at 0. */
export interface PageRegion {
  pageIndex: number;
  bounds: Rect;
}

/** The only source of a Draft's note text, suggestions, model prompt and search text. */
export interface RedactedDocument {
  pages: RedactedPageText[];
  paymentCodes: { paymentCode: PaymentCode; region: PageRegion }[];
}
