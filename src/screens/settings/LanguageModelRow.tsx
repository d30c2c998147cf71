import { useCallback, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useSetting } from '../../hooks/useSetting';
import type { LanguageModelStatus } from '../../services/recognizer';
import { useServices } from '../../services/ServicesContext';
import { SwitchIndicator } from './SwitchIndicator';

/** Null until it is known. It is read again on return, since the system's settings can change it. */
function useLanguageModelStatus(): LanguageModelStatus | null {
  const { recognizer } = useServices();
  const { value, failure, reloadValue } = useAsyncValue(
    useCallback(() => recognizer.getLanguageModelStatus(), [recognizer]),
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') reloadValue();
    });
    return () => subscription.remove();
  }, [reloadValue]);
  return failure ? 'unsupportedDevice' : value;
}

export function LanguageModelRow(): ReactNode {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = useSetting('isLanguageModelEnabled');
  const status = useLanguageModelStatus();
  const isAvailable = status === 'available';
  return (
    <ListRow
      role="switch"
      isChecked={isEnabled}
      icon="sparkles-outline"
      title={t('settings.languageModel.title')}
      subtitle={t(`settings.languageModel.statuses.${status ?? 'available'}`)}
      trailing={
        status === null ? (
          <Spinner />
        ) : (
          <SwitchIndicator isOn={isAvailable && isEnabled} isDisabled={!isAvailable} />
        )
      }
      onPress={isAvailable ? () => setIsEnabled(!isEnabled) : undefined}
    />
  );
}
