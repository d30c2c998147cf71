import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppError } from '../../core/model/appError';
import type { CameraPreviewProps } from '../camera';
import { CAMERA_JPEG_QUALITY, describeCameraImage } from './cameraImage';
import { callNative } from './nativeErrors';

export function CameraPreview({
  ref,
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    takePhoto: () =>
      callNative('cameraFailed', async () => {
        const photo = await cameraRef.current?.takePictureAsync({ quality: CAMERA_JPEG_QUALITY });
        if (!photo) throw new AppError('cameraFailed', 'CameraView is not mounted');
        return describeCameraImage(photo.uri, 0);
      }),
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      mode="picture"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
