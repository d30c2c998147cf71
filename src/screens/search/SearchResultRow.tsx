import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FilingCard } from '../../components/documents/FilingCard';
import type { Filing } from '../../core/model/filing';
import { highlightTerms } from '../../core/search/highlightTerms';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useRuntime } from '../../hooks/useRuntime';
import { contentColumn, spacing } from '../../theme/metrics';
import { readSnippet } from '../../workflows/search/searchFilings';
import { HighlightedText } from './HighlightedText';

interface SearchResultRowProps {
  filing: Filing;
  terms: string[];
}

export function SearchResultRow({ filing, terms }: SearchResultRowProps): ReactNode {
  const runtime = useRuntime();
  const { value: snippet } = useAsyncValue(
    useCallback(
      async () => ({ filingId: filing.id, segments: await readSnippet(runtime, filing, terms) }),
      [runtime, filing, terms],
    ),
  );
  return (
    <View style={styles.row}>
      <FilingCard
        filing={filing}
        layout="list"
        title={<HighlightedText segments={highlightTerms(filing.title, terms)} />}
      >
        <AppText variant="secondary" numberOfLines={2}>
          {/* The list recycles this row for other Filings. */}
          {snippet?.filingId === filing.id && <HighlightedText segments={snippet.segments} />}
        </AppText>
      </FilingCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...contentColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
