import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportingView } from '../../components/importing/ImportingView';
import { useImporter } from '../../components/importing/useImporter';
import { useShowNewDrafts } from '../../components/importing/useShowNewDrafts';
import { useShowToast } from '../../components/toast/ToastProvider';
import { useRunWhenFocused } from '../../hooks/useRunWhenFocused';
import { useSetting } from '../../hooks/useSetting';
import { useShowError } from '../../hooks/useShowError';
import { navigateBack } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import type { IncomingShare } from '../../services/systemEntry';
import { consumeIncomingShare } from '../../workflows/importing/consumeIncomingShare';
import { UnusableShareView } from './UnusableShareView';

/** Imports `share` once, on mount. `share` is null while it is being read. */
export function ShareImport({ share }: { share: IncomingShare | null }): ReactNode {
  const { t } = useTranslation();
  const { systemEntry } = useServices();
  const [mode] = useSetting('defaultMode');
  const showError = useShowError();
  const showToast = useShowToast();
  const runWhenFocused = useRunWhenFocused();
  const showNewDrafts = useShowNewDrafts('replace');
  const { runImport, cancelImport, importSheet, ...importState } = useImporter();

  async function importShare({ files, unsupportedItemCount }: IncomingShare): Promise<void> {
    if (files.length === 0) return;
    const draftIds = await runImport({ files, mode });
    runWhenFocused(() => {
      if (draftIds.length > 0) showNewDrafts(draftIds);
      else navigateBack();
      if (unsupportedItemCount > 0) {
        showToast({ message: t('capture.share.skipped', { count: unsupportedItemCount }) });
      }
    });
  }

  function discardShare(): void {
    consumeIncomingShare(systemEntry, async () => navigateBack()).catch(showError);
  }

  const startImport = useEffectEvent(() => {
    if (share) consumeIncomingShare(systemEntry, () => importShare(share)).catch(showError);
  });
  useEffect(() => startImport(), []);

  if (share?.files.length === 0) {
    return <UnusableShareView reason={share.unsupportedItemCount > 0 ? 'unsupported' : 'empty'} />;
  }
  return (
    <>
      <ImportingView
        {...importState}
        title={t('capture.import')}
        onCancel={share ? cancelImport : discardShare}
      />
      {importSheet}
    </>
  );
}
