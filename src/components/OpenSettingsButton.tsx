import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { useShowToast } from './toast/ToastProvider';

/** Opens the app's page in the system's settings, or shows `instructions` where that fails. */
export function OpenSettingsButton({ instructions }: { instructions: string }): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (
    <Button
      label={t('common.openSettings')}
      onPress={() => openSettings().catch(() => showToast({ message: instructions }))}
    />
  );
}
