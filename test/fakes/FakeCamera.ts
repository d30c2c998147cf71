import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { AppError } from '../../src/core/model/appError';
import type { Camera, CameraPreviewProps } from '../../src/services/camera';
import type { InputFile } from '../../src/services/inputFile';
import type { InMemoryFileStorage } from './InMemoryFileStorage';
import { InputQueue } from './InputQueue';

function createPreview(camera: FakeCamera): Camera['Preview'] {
  const recordTorchState = (isTorchOn: boolean) => {
    camera.isTorchOn = isTorchOn;
  };
  const takePhoto = async () => {
    const [photo] = await camera.photos.dequeue();
    if (!photo) throw new AppError('cameraFailed', 'camera.photos is empty');
    return photo;
  };

  return function FakePreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps) {
    const reportStart = useEffectEvent(() => (camera.isPreviewFailing ? onError() : onReady()));
    useEffect(() => void reportStart(), []);
    useEffect(() => recordTorchState(isTorchOn), [isTorchOn]);
    useImperativeHandle(ref, () => ({ takePhoto }));
    return null;
  };
}

export class FakeCamera implements Camera {
  isAccessGranted = true;
  hasDocumentScanner = true;
  isPreviewFailing = false;
  /** The last value that the Preview received. */
  isTorchOn = false;
  /** The results of the document scanner. */
  readonly scans: InputQueue;
  /** The results of the Preview's shutter, one file each. */
  readonly photos: InputQueue;
  readonly Preview = createPreview(this);

  constructor(fileStorage: InMemoryFileStorage) {
    this.scans = new InputQueue(fileStorage);
    this.photos = new InputQueue(fileStorage);
  }

  async requestAccess(): Promise<boolean> {
    return this.isAccessGranted;
  }

  isDocumentScannerAvailable(): boolean {
    return this.hasDocumentScanner;
  }

  scanDocument(): Promise<InputFile[]> {
    return this.scans.dequeue();
  }
}
