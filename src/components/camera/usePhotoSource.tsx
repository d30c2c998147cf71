import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../core/model/appError';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import { describeFailure } from '../../i18n/describeFailure';
import type { InputFile } from '../../services/inputFile';
import { useServices } from '../../services/ServicesContext';
import { ThemeContext } from '../../theme/ThemeContext';
import { convertToFileFailure } from '../../workflows/importing/decodePages';
import { ActionSheet } from '../sheet/ActionSheet';
import { useSheet } from '../sheet/useSheet';
import { useShowToast } from '../toast/ToastProvider';
import { WindowModal } from '../WindowModal';
import { SinglePhotoCamera } from './SinglePhotoCamera';

interface PhotoSource {
  /** Asks for the camera or the photo library, and then opens it. */
  openPhotoSourceSheet(): void;
  takePhoto(): void;
  pickPhoto(): void;
  /** Keep this mounted. */
  photoSourceSheets: ReactNode;
}

/** Takes or picks one photo. `onPhoto` must store it: its cache copy is removed afterwards. */
export function usePhotoSource(onPhoto: (file: InputFile) => Promise<void>): PhotoSource {
  const { t } = useTranslation();
  const { pickers, fileStorage } = useServices();
  const { cacheCleaner } = useRuntime();
  const showError = useShowError();
  const showToast = useShowToast();
  const sourceSheet = useSheet();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const openCamera = (): void => setIsCameraOpen(true);
  const closeCamera = (): void => setIsCameraOpen(false);

  async function deliverPhoto(file: InputFile): Promise<void> {
    closeCamera();
    await onPhoto(file).catch((error: unknown) => {
      if (hasErrorCode(error, 'cancelled')) return;
      showToast({ message: describeFailure(t, convertToFileFailure(error, file)), isError: true });
    });
    await fileStorage.removeCacheCopy(file.uri);
  }

  function pickPhoto(): void {
    cacheCleaner
      .retainCopies(async () => {
        const [file] = await pickers.pickPhotos({ allowsMultiple: false });
        if (file) await deliverPhoto(file);
      })
      .catch(showError);
  }

  const photoSourceSheets = (
    <>
      <ActionSheet
        {...sourceSheet.visibility}
        title={t('capture.photoSource.title')}
        actions={[
          {
            icon: 'camera-outline',
            title: t('capture.photoSource.camera'),
            subtitle: t('capture.photoSource.cameraHint'),
            onPress: openCamera,
          },
          {
            icon: 'images-outline',
            title: t('capture.sources.library'),
            subtitle: t('capture.photoSource.libraryHint'),
            onPress: pickPhoto,
          },
        ]}
      />
      <WindowModal
        aria-label={t('capture.photoSource.camera')}
        visible={isCameraOpen}
        transparent
        animationType="slide"
        onRequestClose={closeCamera}
      >
        <ThemeContext value="dark">
          <SinglePhotoCamera onPhoto={deliverPhoto} onPickPhoto={pickPhoto} onClose={closeCamera} />
        </ThemeContext>
      </WindowModal>
    </>
  );
  return {
    openPhotoSourceSheet: () => sourceSheet.openSheet(),
    takePhoto: openCamera,
    pickPhoto,
    photoSourceSheets,
  };
}
