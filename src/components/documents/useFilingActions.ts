import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Filing } from '../../core/model/filing';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useCopyText } from '../../hooks/useCopyText';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import { useServices } from '../../services/ServicesContext';
import { shareFiling } from '../../workflows/filings/filingFiles';
import { removeFilingWithUndo } from '../../workflows/filings/recordFiling';
import { buildFilingTextPath } from '../../workflows/storage/storagePaths';
import type { SheetAction } from '../sheet/ActionSheet';
import { useShowToast } from '../toast/ToastProvider';

interface FilingActions {
  shareAction: SheetAction;
  /** Null unless the note is in a vault and a notes app is installed. */
  openNoteAction: SheetAction | null;
  removeAction: SheetAction;
  allActions: SheetAction[];
}

export function useFilingActions(filing: Filing, onRemove?: () => void): FilingActions {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { sharing, fileStorage } = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  const copyText = useCopyText();
  const { value: hasNotesApp } = useAsyncValue(useCallback(() => sharing.canOpenNote(), [sharing]));
  const destination = runtime.stores.destinations.findRecord(filing.destinationId);

  async function removeFromList(): Promise<void> {
    onRemove?.();
    const undoRemoval = await removeFilingWithUndo(runtime, filing);
    showToast({
      message: t('filing.removed'),
      action: { label: t('common.undo'), onPress: () => void undoRemoval().catch(showError) },
    });
  }

  const shareAction: SheetAction = {
    title: filing.kind === 'scan' ? t('filing.sharePdf') : t('common.share'),
    icon: 'share-outline',
    onPress: () => void shareFiling(runtime, sharing, filing).catch(showError),
  };
  const canOpenNote =
    hasNotesApp && destination?.detectedSettings.isVault && !filing.missingFiles?.includes('note');
  const openNoteAction: SheetAction | null = canOpenNote
    ? {
        title: t('filing.openNote'),
        icon: 'open-outline',
        onPress: () =>
          void sharing
            .openNote({
              bookmark: destination.bookmark,
              vaultName: destination.displayName,
              notePath: filing.notePath,
            })
            .catch(showError),
      }
    : null;
  const copyAction: SheetAction = {
    title: t('common.copyText'),
    icon: 'copy-outline',
    onPress: () =>
      void fileStorage.readText(buildFilingTextPath(filing.id)).then(copyText, showError),
  };
  const removeAction: SheetAction = {
    title: t('filing.remove'),
    subtitle: t('filing.removeHint'),
    icon: 'remove-circle-outline',
    tone: 'error',
    onPress: () => void removeFromList().catch(showError),
  };
  return {
    shareAction,
    openNoteAction,
    removeAction,
    allActions: [
      shareAction,
      ...(openNoteAction ? [openNoteAction] : []),
      copyAction,
      removeAction,
    ],
  };
}
