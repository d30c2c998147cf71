import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Sheet, type SheetVisibility } from '../../components/sheet/Sheet';
import type { RedactionTarget } from '../../core/redaction/redactionGeometry';
import { SuggestionGroups, type SuggestionGroupsProps } from './SuggestionGroups';

/** It closes after a choice, so that the user sees the result on the page. */
export function SuggestionSheet({
  suggestions,
  pages,
  onRedact,
  ...visibility
}: SuggestionGroupsProps & SheetVisibility): ReactNode {
  const { t } = useTranslation();
  const { occurrences, sensitiveData, isSearching, failure } = suggestions;
  const isEmpty = occurrences.length + sensitiveData.length === 0 && !isSearching && !failure;

  function redactAndClose(targets: RedactionTarget[]): void {
    onRedact(targets);
    visibility.onClose();
  }

  return (
    <Sheet {...visibility} title={t('redact.suggestions.title')}>
      <SuggestionGroups suggestions={suggestions} pages={pages} onRedact={redactAndClose} />
      {isSearching && <LoadingState message={t('redact.suggestions.searching')} />}
      {isEmpty && (
        <EmptyState
          icon="search-outline"
          title={t('redact.suggestions.emptyTitle')}
          message={t('redact.suggestions.emptyMessage')}
        />
      )}
    </Sheet>
  );
}
