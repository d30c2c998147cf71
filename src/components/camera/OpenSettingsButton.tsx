import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { useShowToast } from '../toast/ToastProvider';

/** Opens the app's page in the system's settings, where camera access is granted. */
export function OpenSettingsButton(): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const showInstructions = (): void =>
    showToast({ message: t('capture.camera.settingsUnavailable') });
  return (
    <Button
      label={t('capture.camera.openSettings')}
      onPress={() => openSettings().catch(showInstructions)}
    />
  );
}
