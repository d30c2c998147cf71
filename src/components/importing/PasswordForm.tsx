import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { TextButton } from '../TextButton';
import { TextField } from '../TextField';
import type { PasswordPrompt } from './importPrompt';

export function PasswordForm({ isRetry, onAnswer }: PasswordPrompt): ReactNode {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const isEmpty = password === '';

  function submitAnswer(answer: string | null): void {
    setPassword('');
    onAnswer(answer);
  }

  return (
    <>
      <TextField
        label={t('capture.password.label')}
        hint={t('capture.password.hint')}
        errorMessage={isRetry && isEmpty ? t('capture.password.incorrect') : undefined}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={isEmpty ? undefined : () => submitAnswer(password)}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        submitBehavior="submit"
      />
      <Button
        label={t('capture.password.unlock')}
        icon="lock-open-outline"
        isDisabled={isEmpty}
        onPress={() => submitAnswer(password)}
      />
      <TextButton label={t('capture.password.skip')} onPress={() => submitAnswer(null)} />
    </>
  );
}
