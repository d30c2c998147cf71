import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { BrowsedDirectory } from '../../workflows/destinations/createDestinationBrowser';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { TextField } from '../TextField';
import {
  createEntryFilter,
  listBrowserEntries,
  type BrowserEntry,
  type EntryKind,
} from './browserEntries';

/** A shorter list of directories is quicker to read than to filter. */
const MIN_FILTERED_DIRECTORY_COUNT = 12;

interface EntryListProps {
  directory: BrowsedDirectory;
  mode: EntryKind;
  onDirectoryPress(name: string): void;
  onNotePress(name: string): void;
}

export function EntryList({
  directory,
  mode,
  onDirectoryPress,
  onNotePress,
}: EntryListProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const filterEntries = useMemo(
    () => createEntryFilter(listBrowserEntries(directory)),
    [directory],
  );
  const entries = useMemo(() => filterEntries(deferredQuery), [filterEntries, deferredQuery]);
  const hasFilter =
    mode === 'note' || directory.directoryNames.length >= MIN_FILTERED_DIRECTORY_COUNT;
  const unfilteredEmptyReason = directory.isMissing && mode === 'directory' ? 'missing' : mode;
  const emptyReason = deferredQuery === '' ? unfilteredEmptyReason : 'filtered';

  function renderEntry({ kind, name, label }: BrowserEntry): ReactElement {
    return kind === 'directory' ? (
      <ListRow icon="folder-outline" title={label} onPress={() => onDirectoryPress(name)} />
    ) : (
      <ListRow
        icon="document-text-outline"
        tone="neutral"
        title={label}
        trailing={null}
        onPress={() => onNotePress(name)}
      />
    );
  }

  return (
    <>
      {hasFilter && (
        <TextField
          label={t('destinations.browser.filter')}
          placeholder={t('destinations.browser.filter')}
          icon="search"
          autoCapitalize="none"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <Card style={styles.card}>
        {entries.length > 0 ? (
          <FlashList
            data={entries}
            keyExtractor={({ name }) => name}
            renderItem={({ item }) => renderEntry(item)}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
          />
        ) : (
          <ScrollView tabIndex={0} contentContainerStyle={styles.emptyContent}>
            <EmptyState
              icon={emptyReason === 'filtered' ? 'search-outline' : 'folder-open-outline'}
              title={t(`destinations.browser.empty.${emptyReason}.title`)}
              message={t(`destinations.browser.empty.${emptyReason}.message`)}
            />
          </ScrollView>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 }, emptyContent: { flexGrow: 1 } });
