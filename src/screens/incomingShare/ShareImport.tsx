import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { MessageScreen } from '../../components/camera/MessageScreen';
import { EmptyState } from '../../components/EmptyState';
import { ImportingView } from '../../components/importing/ImportingView';
import { useImporter } from '../../components/importing/useImporter';
import { useShowNewDrafts } from '../../components/importing/useShowNewDrafts';
import { useShowToast } from '../../components/toast/ToastProvider';
import { useRunWhenFocused } from '../../hooks/useRunWhenFocused';
import { useSetting } from '../../hooks/useSetting';
import { useShowError } from '../../hooks/useShowError';
import { navigateBack, returnToHome } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import type { IncomingShare } from '../../services/systemEntry';
import { consumeIncomingShare } from '../../workflows/importing/consumeIncomingShare';

/** Imports the current share as a new Draft, or says why it holds nothing to import. */
export function ShareImport({ hasScreenEntered }: { hasScreenEntered: boolean }): ReactNode {
  const { t } = useTranslation();
  const { systemEntry } = useServices();
  const [mode] = useSetting('defaultMode');
  const showError = useShowError();
  const showToast = useShowToast();
  const runWhenFocused = useRunWhenFocused();
  const showNewDrafts = useShowNewDrafts('replace');
  const { runImport, cancelImport, importSheet, ...importState } = useImporter();
  const [status, setStatus] = useState<'reading' | 'importing' | 'unsupported' | 'empty'>(
    'reading',
  );

  async function importShare({ files, unsupportedItemCount }: IncomingShare): Promise<void> {
    if (files.length === 0) return setStatus(unsupportedItemCount > 0 ? 'unsupported' : 'empty');
    setStatus('importing');
    const draftIds = await runImport({ files, mode });
    runWhenFocused(() => {
      if (draftIds.length > 0) showNewDrafts(draftIds);
      else navigateBack();
      if (unsupportedItemCount > 0) {
        showToast({ message: t('capture.share.skipped', { count: unsupportedItemCount }) });
      }
    });
  }

  const startImport = useEffectEvent(() => {
    consumeIncomingShare(systemEntry, importShare).catch((error: unknown) => {
      showError(error);
      setStatus('empty');
    });
  });
  useEffect(() => {
    if (hasScreenEntered) startImport();
  }, [hasScreenEntered]);

  if (status === 'unsupported' || status === 'empty') {
    return (
      <MessageScreen
        title={t('capture.import')}
        controls={<Button label={t('shell.returnHome')} onPress={returnToHome} />}
      >
        <EmptyState
          icon="document-attach-outline"
          tone="warning"
          title={t(`capture.share.${status}.title`)}
          message={t(`capture.share.${status}.message`)}
        />
      </MessageScreen>
    );
  }
  return (
    <>
      <ImportingView
        title={t('capture.import')}
        {...importState}
        onCancel={status === 'importing' ? cancelImport : navigateBack}
      />
      {importSheet}
    </>
  );
}
