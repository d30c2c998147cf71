import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { ScrollColumn } from '../../components/ScrollColumn';
import type { AsyncValue } from '../../hooks/useAsyncValue';
import { describeFailure } from '../../i18n/describeFailure';
import { contentColumn, spacing } from '../../theme/metrics';
import type { SearchResult } from '../../workflows/search/searchFilings';
import { SearchResultRow } from './SearchResultRow';

interface SearchResultsProps {
  query: string;
  search: AsyncValue<SearchResult>;
}

function SearchMessage({
  query,
  search: { failure, isLoading, reloadValue },
}: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  if (failure) {
    return (
      <ErrorState
        title={t('search.failed')}
        message={describeFailure(t, failure)}
        onRetry={reloadValue}
      />
    );
  }
  if (query === '')
    return (
      <EmptyState
        icon="search-outline"
        title={t('search.intro.title')}
        message={t('search.intro.message')}
      />
    );
  if (isLoading) return <LoadingState message={t('search.searching')} />;
  return (
    <EmptyState
      icon="file-tray-outline"
      title={t('search.noResults.title', { query })}
      message={t('search.noResults.message')}
    />
  );
}

export function SearchResults({ query, search }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  if (!search.value?.filings.length) {
    return (
      <ScrollColumn contentStyle={styles.message}>
        <SearchMessage query={query} search={search} />
      </ScrollColumn>
    );
  }
  const { filings, terms } = search.value;
  return (
    <FlashList
      key={terms.join(' ')}
      data={filings}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SearchResultRow filing={item} terms={terms} />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <AppText
          aria-live="polite"
          variant="secondaryMedium"
          color="textSecondary"
          style={styles.count}
        >
          {t('search.resultCount', { count: filings.length })}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  // Near the top, where the keyboard does not cover it.
  message: { flexGrow: 0, paddingTop: spacing.xxl },
  list: { paddingBottom: spacing.xxl },
  count: {
    ...contentColumn,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
  },
});
