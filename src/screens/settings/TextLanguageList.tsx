import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { RetryBanner } from '../../components/RetryBanner';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useRuntime } from '../../hooks/useRuntime';
import { getLanguageName, sortLanguageTags } from './languageNames';

interface TextLanguageListProps {
  /** In the order of selection, which Vision uses as their priority. */
  selectedTags: string[];
  onChange(selectedTags: string[]): void;
}

export function TextLanguageList({ selectedTags, onChange }: TextLanguageListProps): ReactNode {
  const { t } = useTranslation();
  const { services, locale } = useRuntime();
  const supportedTags = useAsyncValue(
    useCallback(
      async () => sortLanguageTags(await services.recognizer.listTextLanguages(), locale),
      [services, locale],
    ),
  );

  function toggleLanguage(languageTag: string): void {
    onChange(
      selectedTags.includes(languageTag)
        ? selectedTags.filter((tag) => tag !== languageTag)
        : [...selectedTags, languageTag],
    );
  }

  return (
    <>
      <ListGroup>
        <ListRow
          role="checkbox"
          isChecked={selectedTags.length === 0}
          title={t('settings.textLanguages.automatic')}
          subtitle={t(
            Platform.OS === 'android'
              ? 'settings.textLanguages.automaticLatin'
              : 'settings.textLanguages.automaticDetection',
          )}
          onPress={() => onChange([])}
        />
      </ListGroup>
      {supportedTags.isLoading && <LoadingState message={t('common.loading')} />}
      {supportedTags.failure && (
        <RetryBanner
          message={t('settings.textLanguages.failure')}
          onRetry={supportedTags.reloadValue}
        />
      )}
      {supportedTags.value && (
        <ListGroup label={t('settings.textLanguages.listLabel')}>
          {supportedTags.value.map((languageTag) => (
            <ListRow
              key={languageTag}
              role="checkbox"
              isChecked={selectedTags.includes(languageTag)}
              title={getLanguageName(languageTag)}
              onPress={() => toggleLanguage(languageTag)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
