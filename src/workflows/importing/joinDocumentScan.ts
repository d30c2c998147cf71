import type { Camera } from '../../services/camera';
import type { InputFile } from '../../services/inputFile';

const openScansByCamera = new WeakMap<Camera, Promise<InputFile[]>>();

/**
 * Opens the document scanner, or resolves to the pages of the one that is already open: the app
 * can neither close the system's scanner nor open a second one.
 */
export function joinDocumentScan(camera: Camera): Promise<InputFile[]> {
  const scan =
    openScansByCamera.get(camera) ??
    camera.scanDocument().finally(() => openScansByCamera.delete(camera));
  openScansByCamera.set(camera, scan);
  return scan;
}
