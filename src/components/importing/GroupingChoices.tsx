import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import type { GroupingPrompt } from './importPrompt';

export function GroupingChoices({ onAnswer }: GroupingPrompt): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        icon="document-text-outline"
        title={t('capture.grouping.combined')}
        subtitle={t('capture.grouping.combinedHint')}
        onPress={() => onAnswer('combined')}
      />
      <ListRow
        icon="documents-outline"
        title={t('capture.grouping.separate')}
        subtitle={t('capture.grouping.separateHint')}
        onPress={() => onAnswer('separate')}
      />
    </ListGroup>
  );
}
