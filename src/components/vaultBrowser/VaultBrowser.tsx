import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Destination } from '../../core/model/destination';
import { joinPath } from '../../core/vault/vaultPath';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useRuntime } from '../../hooks/useRuntime';
import { createDestinationBrowser } from '../../workflows/destinations/createDestinationBrowser';
import { LoadingState } from '../LoadingState';
import { Breadcrumbs } from './Breadcrumbs';
import type { EntryKind } from './browserEntries';
import { BrowserFailure } from './BrowserFailure';
import { DirectoryActions } from './DirectoryActions';
import { EntryList } from './EntryList';
import { NewDirectoryForm } from './NewDirectoryForm';

export interface VaultBrowserProps {
  destination: Destination;
  /** What the user picks. */
  mode: EntryKind;
  /** It need not exist. The root is "". */
  initialDirectory: string;
  /** `path` runs from the Destination's root. A note's path has its extension. */
  onSelect(path: string): void;
}

export function VaultBrowser({
  destination: { id, bookmark, displayName },
  mode,
  initialDirectory,
  onSelect,
}: VaultBrowserProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [path, setPath] = useState(initialDirectory);
  const [isNamingDirectory, setIsNamingDirectory] = useState(false);
  const browseDirectory = useMemo(
    () => createDestinationBrowser(runtime, { id, bookmark }, { includesNotes: mode === 'note' }),
    [runtime, id, bookmark, mode],
  );
  const { value, failure, isLoading, reloadValue } = useAsyncValue(
    useCallback(() => browseDirectory(path), [browseDirectory, path]),
  );
  const directory = isLoading ? null : value;

  function openDirectory(nextPath: string): void {
    setPath(nextPath);
    setIsNamingDirectory(false);
  }

  function renderContent(): ReactNode {
    if (failure)
      return <BrowserFailure failure={failure} destinationId={id} onRetry={reloadValue} />;
    if (!directory) return <LoadingState message={t('destinations.browser.loading')} />;
    const openSubdirectory = (name: string): void => openDirectory(joinPath(directory.path, name));
    return isNamingDirectory ? (
      <NewDirectoryForm
        isNameTaken={directory.hasEntry}
        onSubmit={openSubdirectory}
        onCancel={() => setIsNamingDirectory(false)}
      />
    ) : (
      <EntryList
        directory={directory}
        mode={mode}
        onDirectoryPress={openSubdirectory}
        onNotePress={(name) => onSelect(joinPath(directory.path, name))}
      />
    );
  }

  return (
    <>
      <Breadcrumbs rootName={displayName} path={path} onOpen={openDirectory} />
      {renderContent()}
      {mode === 'directory' && !isNamingDirectory && !failure && (
        <DirectoryActions
          onCreate={() => setIsNamingDirectory(true)}
          onConfirm={() => onSelect(directory?.path ?? path)}
        />
      )}
    </>
  );
}
