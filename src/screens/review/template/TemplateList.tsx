import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { RetryBanner } from '../../../components/RetryBanner';
import { Spinner } from '../../../components/Spinner';
import { TextField } from '../../../components/TextField';
import type { Destination } from '../../../core/model/destination';
import { foldText } from '../../../core/text/foldText';
import { resolveVaultSettings } from '../../../core/vault/resolveVaultSettings';
import { useAsyncValue } from '../../../hooks/useAsyncValue';
import { useRuntime } from '../../../hooks/useRuntime';
import { describeFailure } from '../../../i18n/describeFailure';
import { spacing } from '../../../theme/metrics';
import { getVaultAccess } from '../../../workflows/destinations/destinationAccess';
import { listTemplates } from '../../../workflows/vault/listTemplates';
import { TemplateRow } from './TemplateRow';

interface TemplateListProps {
  destination: Destination;
  /** Null is "No template". Undefined selects nothing. */
  selectedPath: string | null | undefined;
  onSelect(templatePath: string | null): void;
}

export function TemplateList({
  destination,
  selectedPath,
  onSelect,
}: TemplateListProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [query, setQuery] = useState('');
  const { value, failure, isLoading, reloadValue } = useAsyncValue(
    useCallback(
      () => listTemplates(getVaultAccess(runtime, destination), resolveVaultSettings(destination)),
      [runtime, destination],
    ),
  );
  const templates = value ?? [];
  const matches = templates.filter(({ name }) => foldText(name).includes(foldText(query.trim())));
  const isNameShared = (name: string): boolean =>
    templates.filter((template) => template.name === name).length > 1;
  return (
    <>
      <TextField
        icon="search"
        label={t('review.template.search')}
        placeholder={t('review.template.search')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
      />
      <Card style={styles.card}>
        <FlatList
          data={matches}
          keyExtractor={({ path }) => path}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item: { path, name } }) => (
            <TemplateRow
              destination={destination}
              path={path}
              title={isNameShared(name) ? path : name}
              isSelected={path === selectedPath}
              onSelect={() => onSelect(path)}
            />
          )}
          ListHeaderComponent={
            <ListRow
              role="radio"
              title={t('review.template.none')}
              subtitle={t('review.template.noneHint')}
              icon="document-outline"
              isChecked={selectedPath === null}
              onPress={() => onSelect(null)}
            />
          }
          ListEmptyComponent={
            <View style={styles.message}>
              {isLoading && <Spinner />}
              {failure && (
                <RetryBanner message={describeFailure(t, failure)} onRetry={reloadValue} />
              )}
              {value && (
                <AppText color="textSecondary" isCentered>
                  {templates.length === 0
                    ? t('review.template.empty')
                    : t('review.template.noMatches')}
                </AppText>
              )}
            </View>
          }
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  message: { padding: spacing.xl },
});
