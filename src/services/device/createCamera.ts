import { AppError } from '../../core/model/appError';
import type { Camera } from '../camera';
import { CAMERA_JPEG_QUALITY, describeCameraImage } from './cameraImage';
import { getNativeErrorCode } from './nativeErrors';

/** The parts of expo-camera that are used. */
interface CameraApi {
  permissions: { requestCameraPermissionsAsync(): Promise<{ granted: boolean }> };
  scanner: {
    isDocumentScannerAvailable: boolean;
    scanDocumentAsync(options: { quality: number }): Promise<{ pages: string[] } | null>;
  };
}

/**
 * The code of a failed scan on iOS. Android rejects when Play services cannot provide the scanner,
 * as on an offline first run, so there every failure leads to the plain camera.
 */
const SCAN_FAILED_CODE = 'ERR_DOCUMENT_SCAN_FAILED';

export function createCamera(
  { permissions, scanner }: CameraApi,
  Preview: Camera['Preview'],
): Camera {
  return {
    requestAccess: async () => (await permissions.requestCameraPermissionsAsync()).granted,
    isDocumentScannerAvailable: () => scanner.isDocumentScannerAvailable,
    async scanDocument() {
      // Without a scanner, scanDocumentAsync resolves to null, like a cancelled scan.
      if (!scanner.isDocumentScannerAvailable) {
        throw new AppError('scannerUnavailable', 'isDocumentScannerAvailable is false');
      }
      try {
        const scan = await scanner.scanDocumentAsync({ quality: CAMERA_JPEG_QUALITY });
        return scan?.pages.map(describeCameraImage) ?? [];
      } catch (error) {
        const hasScanFailed = getNativeErrorCode(error) === SCAN_FAILED_CODE;
        throw new AppError(hasScanFailed ? 'cameraFailed' : 'scannerUnavailable', String(error));
      }
    },
    Preview,
  };
}
