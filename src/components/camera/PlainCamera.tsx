import * as Haptics from 'expo-haptics';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import type { CameraPreviewHandle } from '../../services/camera';
import type { InputFile } from '../../services/inputFile';
import { useServices } from '../../services/ServicesContext';
import { ErrorState } from '../ErrorState';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { ScrollColumn } from '../ScrollColumn';
import { type CameraControls, CameraLayout } from './CameraLayout';
import { ShutterButton } from './ShutterButton';
import { Viewfinder } from './Viewfinder';

interface PlainCameraProps extends CameraControls {
  title: string;
  hint?: string;
  /** The live view starts once this is true. */
  hasAccess: boolean;
  /** The shutter is busy until this settles. */
  onPhoto(file: InputFile): Promise<void>;
  /** The default navigates back. */
  onClose?(): void;
}

/** A whole screen with the live view, a shutter and a torch. Render it under the dark theme. */
export function PlainCamera({
  title,
  hint,
  hasAccess,
  onPhoto,
  onClose,
  ...controls
}: PlainCameraProps): ReactNode {
  const { t } = useTranslation();
  const { Preview } = useServices().camera;
  const { cacheCleaner } = useRuntime();
  const showError = useShowError();
  const isFocused = useIsFocused();
  const previewRef = useRef<CameraPreviewHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isBusy, setIsBusy] = useState(false);

  async function takePhoto(): Promise<void> {
    const preview = previewRef.current;
    if (!preview) return;
    setIsBusy(true);
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    await cacheCleaner.retainCopies(() => preview.takePhoto().then(onPhoto)).catch(showError);
    setIsBusy(false);
  }

  const torchButton = (
    <IconButton
      icon={isTorchOn ? 'flash' : 'flash-off-outline'}
      accessibilityLabel={t(`capture.camera.${isTorchOn ? 'turnTorchOff' : 'turnTorchOn'}`)}
      backgroundColor={isTorchOn ? 'primary' : 'surface'}
      isDisabled={status !== 'ready'}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          leadingAction="close"
          onLeadingPress={onClose}
          trailing={torchButton}
        />
      }
    >
      <CameraLayout
        {...controls}
        isBusy={isBusy}
        shutter={
          <ShutterButton isDisabled={status !== 'ready'} isBusy={isBusy} onPress={takePhoto} />
        }
      >
        {status === 'failed' ? (
          <ScrollColumn>
            <ErrorState
              title={t('capture.camera.failed.title')}
              message={t('capture.camera.failed.message')}
              onRetry={() => setStatus('starting')}
            />
          </ScrollColumn>
        ) : (
          <Viewfinder hint={hint}>
            {hasAccess && isFocused && (
              <Preview
                ref={previewRef}
                isTorchOn={isTorchOn}
                onReady={() => setStatus('ready')}
                onError={() => setStatus('failed')}
              />
            )}
          </Viewfinder>
        )}
      </CameraLayout>
    </Screen>
  );
}
