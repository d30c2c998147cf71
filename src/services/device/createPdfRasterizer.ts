import type {
  NativePageSize,
  PdfRasterizerModule,
} from '../../../modules/rasterizer/PdfRasterizerModule';
import type { Size } from '../../core/model/geometry';
import type { PdfRasterizer } from '../pdfRasterizer';
import { callNative } from './nativeErrors';

function applyRotation({ width, height, rotation }: NativePageSize): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

export function createPdfRasterizer(nativeModule: PdfRasterizerModule): PdfRasterizer {
  return {
    async readPageSizes({ uri, password }) {
      const sizes = await callNative('unreadableFile', () =>
        nativeModule.readPageSizes(uri, password),
      );
      return sizes.map(applyRotation);
    },
    renderPage: ({ uri, password }, pageIndex, { width, height }, targetUri) =>
      callNative('unreadableFile', () =>
        nativeModule.renderPage(uri, password, pageIndex, width, height, targetUri),
      ),
  };
}
