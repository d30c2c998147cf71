import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';

export interface PhotoSourceButtonsProps {
  onTakePhoto(): void;
  onPickPhoto(): void;
}

export function PhotoSourceButtons({
  onTakePhoto,
  onPickPhoto,
}: PhotoSourceButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Button
        label={t('capture.photoSource.takePhoto')}
        icon="camera-outline"
        onPress={onTakePhoto}
      />
      <Button
        label={t('capture.photoSource.choosePhoto')}
        icon="images-outline"
        tone="quiet"
        onPress={onPickPhoto}
      />
    </>
  );
}
