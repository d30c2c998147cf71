import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import type { Destination } from '../../../core/model/destination';
import { listPropertyDefinitions } from '../../../core/template/templateProperties';
import { useAsyncValue } from '../../../hooks/useAsyncValue';
import { useRuntime } from '../../../hooks/useRuntime';
import { describeFailure } from '../../../i18n/describeFailure';
import { getVaultAccess } from '../../../workflows/destinations/destinationAccess';
import { readTemplate } from '../../../workflows/vault/readTemplate';

const MAX_LISTED_KEY_COUNT = 6;

interface TemplateRowProps {
  destination: Destination;
  path: string;
  title: string;
  isSelected: boolean;
  onSelect(): void;
}

/** Shows the template's first properties, or why it cannot be read. */
export function TemplateRow({
  destination,
  path,
  title,
  isSelected,
  onSelect,
}: TemplateRowProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { value: summary, failure } = useAsyncValue(
    useCallback(async () => {
      const template = await readTemplate(getVaultAccess(runtime, destination), path);
      const keys = listPropertyDefinitions(template, destination.detectedSettings, {
        noteName: '',
        now: new Date(),
      }).map(({ key }) => key);
      const listedKeys =
        keys.length > MAX_LISTED_KEY_COUNT ? [...keys.slice(0, MAX_LISTED_KEY_COUNT), '…'] : keys;
      return listedKeys.join(', ') || t('review.template.noProperties');
    }, [runtime, destination, path, t]),
  );
  return (
    <ListRow
      role="radio"
      title={title}
      subtitle={failure ? describeFailure(t, failure) : (summary ?? t('common.loading'))}
      icon={failure ? 'alert-circle-outline' : 'reader-outline'}
      tone={failure ? 'warning' : 'quiet'}
      isChecked={isSelected}
      trailing={failure ? null : undefined}
      onPress={failure ? undefined : onSelect}
    />
  );
}
