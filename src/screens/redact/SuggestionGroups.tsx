import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { RetryBanner } from '../../components/RetryBanner';
import { TextButton } from '../../components/TextButton';
import type { Page } from '../../core/model/page';
import type { RedactionTarget } from '../../core/redaction/redactionGeometry';
import type { RedactionSuggestion } from '../../core/redaction/suggestions/findSuggestions';
import { describeFailure } from '../../i18n/describeFailure';
import type { Suggestions } from './useSuggestions';

const KIND_ICONS: Record<RedactionSuggestion['kind'], IconName> = {
  iban: 'wallet-outline',
  cardNumber: 'card-outline',
  emailAddress: 'mail-outline',
  text: 'text-outline',
  qrCode: 'qr-code-outline',
};

export interface SuggestionGroupsProps {
  suggestions: Suggestions;
  pages: Page[];
  onRedact(targets: RedactionTarget[]): void;
}

export function SuggestionGroups({
  suggestions,
  pages,
  onRedact,
}: SuggestionGroupsProps): ReactNode {
  const { t } = useTranslation();
  const { occurrences, sensitiveData, failure, retrySearch } = suggestions;

  function describePages(targets: RedactionTarget[]): string {
    const pageIds = new Set(targets.map(({ pageId }) => pageId));
    return pageIds.size > 1
      ? t('common.pageCount', { count: pageIds.size })
      : t('common.pageNumber', { pageNumber: pages.findIndex(({ id }) => pageIds.has(id)) + 1 });
  }

  function renderRow({ kind, isOccurrence, text, targets }: RedactionSuggestion): ReactNode {
    const title =
      kind === 'qrCode' ? t('redact.list.qrCodeCount', { count: targets.length }) : text;
    return (
      <ListRow
        key={`${kind}|${text}`}
        icon={KIND_ICONS[kind]}
        tone={isOccurrence ? 'warning' : 'quiet'}
        title={title}
        subtitle={`${describePages(targets)} · ${t(`redact.suggestions.kinds.${kind}`)}`}
        accessory={
          <TextButton
            label={t('redact.blackOut')}
            accessibilityLabel={t('redact.suggestions.blackOutOne', { text: title })}
            onPress={() => onRedact(targets)}
          />
        }
      />
    );
  }

  return (
    <>
      {failure && <RetryBanner message={describeFailure(t, failure)} onRetry={retrySearch} />}
      {occurrences.length > 0 && (
        <ListGroup label={t('redact.suggestions.occurrences')}>
          {occurrences.map(renderRow)}
        </ListGroup>
      )}
      {occurrences.length > 1 && (
        <Button
          label={t('redact.suggestions.blackOutAll')}
          icon="eye-off-outline"
          tone="quiet"
          onPress={() => onRedact(occurrences.flatMap(({ targets }) => targets))}
        />
      )}
      {sensitiveData.length > 0 && (
        <ListGroup label={t('redact.suggestions.sensitiveData')}>
          {sensitiveData.map(renderRow)}
        </ListGroup>
      )}
    </>
  );
}
