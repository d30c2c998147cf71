import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import type { InputFile } from '../../services/inputFile';
import { useServices } from '../../services/ServicesContext';
import { ActionSheet, type SheetAction } from '../sheet/ActionSheet';
import { useSheet } from '../sheet/useSheet';

export interface ImportSources {
  /** Asks for the photo library or the files browser, and then opens it. */
  openImportSheet(): void;
  /** The rows of that sheet, for a sheet that offers more sources. */
  sourceActions: SheetAction[];
}

/** `onFiles` gets the files in the order picked, and is not called on cancel. */
export function useImportSources(
  onFiles: (files: InputFile[]) => Promise<void>,
): ImportSources & { sourceSheet: ReactNode } {
  const { t } = useTranslation();
  const { pickers } = useServices();
  const { cacheCleaner } = useRuntime();
  const showError = useShowError();
  const { openSheet, visibility } = useSheet();
  // The screen takes taps while a closed picker is still copying its files.
  const isBusyRef = useRef(false);

  async function importFromPicker(pickFiles: () => Promise<InputFile[]>): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    await cacheCleaner
      .retainCopies(async () => {
        const files = await pickFiles();
        if (files.length > 0) await onFiles(files);
      })
      .catch(showError);
    isBusyRef.current = false;
  }

  const sourceActions: SheetAction[] = [
    {
      icon: 'images-outline',
      title: t('capture.sources.library'),
      subtitle: t('capture.sources.libraryHint'),
      onPress: () => void importFromPicker(() => pickers.pickPhotos({ allowsMultiple: true })),
    },
    {
      icon: 'folder-open-outline',
      title: t('capture.sources.files'),
      subtitle: t('capture.sources.filesHint'),
      onPress: () => void importFromPicker(() => pickers.pickFiles()),
    },
  ];
  return {
    openImportSheet: () => openSheet(),
    sourceActions,
    sourceSheet: (
      <ActionSheet {...visibility} title={t('capture.import')} actions={sourceActions} />
    ),
  };
}
