import { PDFiumModule } from '@hyzyla/pdfium';

type WasmModule = Awaited<ReturnType<typeof PDFiumModule>>;

/** PDFium's C API. The package's classes expose neither character boxes nor metadata. */
export class PdfiumApi {
  private constructor(private readonly module: WasmModule) {}

  static async load(): Promise<PdfiumApi> {
    const api = new PdfiumApi(await PDFiumModule({}));
    api.call('FPDF_InitLibrary');
    return api;
  }

  call(functionName: string, ...parameters: number[]): number {
    return Reflect.get(this.module, `_${functionName}`)(...parameters);
  }

  /** The memory is released when the process exits. */
  allocateBytes(bytes: Uint8Array): number {
    const pointer = this.module.wasmExports.malloc(bytes.length);
    this.module.HEAPU8.set(bytes, pointer);
    return pointer;
  }

  readBytes(pointer: number, byteCount: number): Buffer {
    return Buffer.from(this.module.HEAPU8.subarray(pointer, pointer + byteCount));
  }

  /** Calls a function whose last parameter is an output struct of `byteCount` bytes. */
  readStruct(byteCount: number, functionName: string, ...parameters: number[]): Buffer {
    const pointer = this.allocateBytes(new Uint8Array(byteCount));
    this.call(functionName, ...parameters, pointer);
    return this.readBytes(pointer, byteCount);
  }

  /** Calls a function whose last parameters are a buffer for a C string and its size. */
  readString(encoding: BufferEncoding, functionName: string, ...parameters: number[]): string {
    const byteCount = this.call(functionName, ...parameters, 0, 0);
    const pointer = this.allocateBytes(new Uint8Array(byteCount));
    this.call(functionName, ...parameters, pointer, byteCount);
    return this.readBytes(pointer, byteCount).toString(encoding).slice(0, -1);
  }
}
