import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InputFile } from '../../services/inputFile';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { MessageScreen } from '../MessageScreen';
import { OpenSettingsButton } from '../OpenSettingsButton';
import { PlainCamera } from './PlainCamera';
import { useCameraAccess } from './useCameraAccess';

interface SinglePhotoCameraProps {
  onPhoto(file: InputFile): Promise<void>;
  onPickPhoto(): void;
  onClose(): void;
}

export function SinglePhotoCamera({
  onPhoto,
  onPickPhoto,
  onClose,
}: SinglePhotoCameraProps): ReactNode {
  const { t } = useTranslation();
  const access = useCameraAccess();

  if (access === 'denied') {
    return (
      <MessageScreen
        title={t('capture.photoSource.camera')}
        onClose={onClose}
        controls={
          <>
            <OpenSettingsButton instructions={t('capture.camera.settingsUnavailable')} />
            <Button
              label={t('capture.photoSource.choosePhoto')}
              tone="quiet"
              onPress={onPickPhoto}
            />
          </>
        }
      >
        <EmptyState
          icon="camera-outline"
          title={t('capture.camera.denied.title')}
          message={t('capture.camera.denied.photoMessage')}
        />
      </MessageScreen>
    );
  }
  return (
    <PlainCamera
      title={t('capture.photoSource.camera')}
      hasAccess={access === 'granted'}
      onPhoto={onPhoto}
      onClose={onClose}
      leadingControl={
        <IconButton
          icon="images-outline"
          accessibilityLabel={t('capture.photoSource.choosePhoto')}
          onPress={onPickPhoto}
        />
      }
    />
  );
}
