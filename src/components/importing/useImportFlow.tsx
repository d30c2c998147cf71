import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import type { PageMode } from '../../core/model/page';
import { useImporter } from './useImporter';
import { useImportSources, type ImportSources } from './useImportSources';
import { useShowNewDrafts } from './useShowNewDrafts';

interface ImportFlowOptions {
  /** The Draft to append to. Without it, the import starts a Draft and opens the Page editor. */
  draftId?: string;
  mode: PageMode;
}

/** Import from the photo library or the files browser. Keep `importSheets` mounted. */
export function useImportFlow({
  draftId,
  mode,
}: ImportFlowOptions): ImportSources & { importSheets: ReactNode } {
  const navigation = useNavigation();
  const showNewDrafts = useShowNewDrafts('push');
  const { runImport, importSheet } = useImporter();
  const { sourceSheet, ...sources } = useImportSources(async (files) => {
    const draftIds = await runImport({ draftId, files, mode, hasProgressSheet: true });
    // A scan request may have opened Capture meanwhile.
    if (draftId === undefined && navigation.isFocused()) showNewDrafts(draftIds);
  });

  const importSheets = (
    <>
      {sourceSheet}
      {importSheet}
    </>
  );
  return { ...sources, importSheets };
}
