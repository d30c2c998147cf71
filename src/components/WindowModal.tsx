import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';

/** A Modal that covers the system bars and rotates with the device. */
export function WindowModal({ visible = true, ...modalProps }: ModalProps): ReactNode {
  // A screen that the system opens, such as Capture, would otherwise appear below the Modal.
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={visible && isFocused}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...modalProps}
    />
  );
}
