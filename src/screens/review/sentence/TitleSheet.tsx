import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { EntrySheet } from '../../../components/sheet/EntrySheet';
import type { SheetVisibility } from '../../../components/sheet/Sheet';
import { TextField } from '../../../components/TextField';
import type { Review } from '../useReview';

export function TitleSheet({
  isVisible,
  onClose,
  review: { plan, applyEdits },
}: SheetVisibility & { review: Review }): ReactNode {
  const { t } = useTranslation();
  const [typedTitle, setTypedTitle] = useState<string | null>(null);

  /** An empty title returns to the suggested one. */
  function finishWithTitle(title: string | null): void {
    if (title !== null) applyEdits({ title: title.trim() || undefined });
    onClose();
  }

  return (
    <EntrySheet
      isVisible={isVisible}
      title={t('review.tokens.title')}
      isValid
      onFinish={() => finishWithTitle(typedTitle)}
    >
      <TextField
        label={t('review.tokens.title')}
        isLabelHidden
        value={typedTitle ?? plan.title}
        onChangeText={setTypedTitle}
        onSubmitEditing={() => finishWithTitle(typedTitle)}
        autoFocus={plan.titleAlternatives.length === 0}
        returnKeyType="done"
      />
      {plan.titleAlternatives.length > 0 && (
        <ListGroup label={t('review.suggestions')}>
          {plan.titleAlternatives.map((title) => (
            <ListRow
              key={title}
              title={title}
              icon="text-outline"
              trailing={null}
              onPress={() => finishWithTitle(title)}
            />
          ))}
        </ListGroup>
      )}
    </EntrySheet>
  );
}
