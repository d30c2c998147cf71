import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { SwitchIndicator } from '../../components/SwitchIndicator';
import { useModelAvailability } from '../../hooks/useModelAvailability';
import { useSetting } from '../../hooks/useSetting';

export function LanguageModelRow(): ReactNode {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = useSetting('isLanguageModelEnabled');
  const availability = useModelAvailability();
  const status = availability === 'disabledInApp' ? 'available' : availability;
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
