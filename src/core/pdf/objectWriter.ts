import {
  PDFContext,
  PDFCrossRefSection,
  PDFHeader,
  PDFTrailer,
  PDFTrailerDict,
  typedArrayFor,
  type PDFObject,
  type PDFRef,
} from 'pdf-lib/cjs';
import { concatenateBytes } from './bytes';

type Value = PDFObject | Dictionary | Value[] | string | number | boolean | undefined;

/** pdf-lib's literal form: a string is a name, and an undefined entry is omitted. */
export interface Dictionary {
  [key: string]: Value;
}

/** Serializes pdf-lib's objects as they are added, and keeps only their offsets after a flush. */
export class ObjectWriter {
  /** The length of the file so far, pending bytes included. */
  byteCount = 0;
  pendingByteCount = 0;

  private pendingParts: Uint8Array[] = [];
  private readonly context = PDFContext.create();
  /** In the order of the object numbers, as the cross-reference table requires. */
  private readonly offsets = new Map<PDFRef, number>();

  constructor(private readonly write: (bytes: Uint8Array) => Promise<void>) {
    this.appendText(`${PDFHeader.forVersion(1, 7)}\n`);
  }

  /** A reference to an object that is added later. */
  reserveReference(): PDFRef {
    const reference = this.context.nextRef();
    this.offsets.set(reference, 0);
    return reference;
  }

  addDictionary(dictionary: Dictionary, reference = this.reserveReference()): PDFRef {
    this.beginObject(reference, dictionary);
    this.appendText('\nendobj\n');
    return reference;
  }

  /** `data` is already encoded with the dictionary's `Filter`. */
  addStream(dictionary: Dictionary, data: Uint8Array): PDFRef {
    const reference = this.reserveReference();
    this.beginObject(reference, { ...dictionary, Length: data.length });
    this.appendText('\nstream\n');
    this.appendBytes(data);
    this.appendText('\nendstream\nendobj\n');
    return reference;
  }

  /** Ends the file with the cross-reference table and the trailer (ISO 32000-1, 7.5). */
  addTrailer(dictionary: Dictionary): void {
    const table = PDFCrossRefSection.create();
    this.offsets.forEach((offset, reference) => table.addEntry(reference, offset));
    const trailer = PDFTrailerDict.of(
      this.context.obj({ ...dictionary, Size: this.offsets.size + 1 }),
    );
    const tableOffset = PDFTrailer.forLastCrossRefSectionOffset(this.byteCount);
    this.appendText(`${table}${trailer}\n${tableOffset}\n`);
  }

  async flushBytes(): Promise<void> {
    const bytes = concatenateBytes(this.pendingParts);
    this.pendingParts = [];
    this.pendingByteCount = 0;
    await this.write(bytes);
  }

  private beginObject(reference: PDFRef, dictionary: Dictionary): void {
    this.offsets.set(reference, this.byteCount);
    this.appendText(`${reference.objectNumber} 0 obj\n${this.context.obj(dictionary)}`);
  }

  private appendText(text: string): void {
    this.appendBytes(typedArrayFor(text));
  }

  private appendBytes(bytes: Uint8Array): void {
    this.pendingParts.push(bytes);
    this.pendingByteCount += bytes.length;
    this.byteCount += bytes.length;
  }
}
