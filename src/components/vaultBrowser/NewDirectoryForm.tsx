import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { validateFileName } from '../../core/vault/fileName';
import { spacing } from '../../theme/metrics';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { TextField } from '../TextField';

interface NewDirectoryFormProps {
  isNameTaken(name: string): boolean;
  onSubmit(name: string): void;
  onCancel(): void;
}

export function NewDirectoryForm({
  isNameTaken,
  onSubmit,
  onCancel,
}: NewDirectoryFormProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const name = text.trim();
  const problem = validateFileName(name) ?? (isNameTaken(name) ? 'exists' : null);

  function submitName(): void {
    if (problem === null) onSubmit(name);
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <TextField
        label={t('destinations.browser.directoryName')}
        autoFocus
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
        errorMessage={
          problem === null || problem === 'empty'
            ? undefined
            : t(`destinations.browser.nameProblems.${problem}`)
        }
      />
      <ButtonRow>
        <Button label={t('common.cancel')} tone="neutral" onPress={onCancel} />
        <Button
          label={t('destinations.browser.create')}
          isDisabled={problem !== null}
          onPress={submitName}
        />
      </ButtonRow>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.lg },
});
