import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntrySheet } from '../../../components/sheet/EntrySheet';
import type { SheetVisibility } from '../../../components/sheet/Sheet';
import { TextButton } from '../../../components/TextButton';
import { TextField } from '../../../components/TextField';
import { sanitizeFileName } from '../../../core/vault/fileName';
import { useFilePaths } from '../useFilePaths';
import type { Review } from '../useReview';
import { describeFileNameProblem } from './describeFileNameProblem';

export function FileNameSheet({
  isVisible,
  onClose,
  review,
}: SheetVisibility & { review: Review }): ReactNode {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState<string | null>(null);
  const fileName = typedName ?? review.plan.fileName;
  const freeName = useFilePaths(review, fileName)?.fileName;
  const errorMessage = describeFileNameProblem(t, fileName);
  const hasSuffix = freeName !== undefined && freeName !== sanitizeFileName(fileName);

  /** An empty name returns to the pattern. An invalid one is kept, and disables Save. */
  function finishWithName(name: string | null): void {
    if (name !== null) review.applyEdits({ fileName: name.trim() || undefined });
    onClose();
  }

  return (
    <EntrySheet
      isVisible={isVisible}
      title={t('review.tokens.fileName')}
      isValid={errorMessage === undefined}
      onFinish={() => finishWithName(typedName)}
    >
      <TextField
        label={t('review.tokens.fileName')}
        isLabelHidden
        value={fileName}
        onChangeText={setTypedName}
        onSubmitEditing={() => finishWithName(typedName)}
        errorMessage={errorMessage}
        hint={
          hasSuffix
            ? t('review.fileName.suffixed', { fileName: freeName })
            : t('review.fileName.hint')
        }
        autoFocus
        autoCorrect={false}
        returnKeyType="done"
      />
      {review.draft.edits.fileName !== undefined && (
        <TextButton label={t('review.fileName.useSuggested')} onPress={() => finishWithName('')} />
      )}
    </EntrySheet>
  );
}
