import type { ComponentType, Ref } from 'react';
import type { InputFile } from './inputFile';

export interface CameraPreviewHandle {
  takePhoto(): Promise<InputFile>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraPreviewHandle>;
  isTorchOn: boolean;
  onReady(): void;
  onError(): void;
}

export interface Camera {
  /** Prompts when the system still allows it. Resolves to whether access is granted. */
  requestAccess(): Promise<boolean>;
  isDocumentScannerAvailable(): boolean;
  /**
   * Shows the system's document scanner. Resolves to its cropped pages, or to none on cancel.
   * Rejects with an AppError: `scannerUnavailable` or `cameraFailed`.
   */
  scanDocument(): Promise<InputFile[]>;
  /** The plain camera's live view. It fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}
