import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { PlainCamera } from '../../components/camera/PlainCamera';
import { IconButton } from '../../components/IconButton';
import { ModeSwitch } from '../../components/ModeSwitch';
import type { InputFile } from '../../services/inputFile';
import { AddedPagesPreview } from './AddedPagesPreview';
import type { CaptureViewProps } from './captureViewProps';

interface PlainCameraViewProps extends CaptureViewProps {
  hasAccess: boolean;
  onPhoto(file: InputFile): Promise<void>;
}

export function PlainCameraView({
  mode,
  addedPages,
  onModeChange,
  onImport,
  onDone,
  ...cameraProps
}: PlainCameraViewProps): ReactNode {
  const { t } = useTranslation();
  const hasPages = addedPages.length > 0;
  return (
    <PlainCamera
      {...cameraProps}
      hint={t(mode === 'photo' ? 'capture.modeDescriptions.photo' : 'capture.framingHint')}
      modeControl={<ModeSwitch mode={mode} onChange={onModeChange} />}
      leadingControl={
        hasPages ? (
          <AddedPagesPreview pages={addedPages} />
        ) : (
          <IconButton
            icon="images-outline"
            accessibilityLabel={t('capture.import')}
            onPress={onImport}
          />
        )
      }
      trailingControl={
        hasPages && <Button label={t('common.done')} onPress={onDone} style={styles.doneButton} />
      }
    />
  );
}

const styles = StyleSheet.create({ doneButton: { minWidth: 88 } });
