import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LargeTitle } from '../../components/LargeTitle';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useRuntime } from '../../hooks/useRuntime';
import { contentColumn, spacing } from '../../theme/metrics';
import { searchFilings } from '../../workflows/search/searchFilings';
import { SearchResults } from './SearchResults';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { searchIndex, stores } = useRuntime();
  const filingsById = useStore(stores.filings.state, ({ records }) => records);
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery.trim());
  const search = useAsyncValue(
    useCallback(
      () => searchFilings(searchIndex, filingsById, query),
      [searchIndex, filingsById, query],
    ),
  );
  return (
    <Screen header={<LargeTitle title={t('shell.tabs.search')} />}>
      <View style={styles.field}>
        <TextField
          icon="search"
          label={t('search.fieldLabel')}
          placeholder={t('search.placeholder')}
          value={typedQuery}
          onChangeText={setTypedQuery}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <SearchResults query={query} search={search} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
