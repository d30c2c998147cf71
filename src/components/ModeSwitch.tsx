import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PAGE_MODES, type PageMode } from '../core/model/page';
import { SegmentedControl } from './SegmentedControl';

interface ModeSwitchProps {
  mode: PageMode;
  onChange(mode: PageMode): void;
}

export function ModeSwitch({ mode, onChange }: ModeSwitchProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      accessibilityLabel={t('common.modeLabel')}
      options={PAGE_MODES.map((value) => ({ value, label: t(`common.modes.${value}`) }))}
      value={mode}
      onChange={onChange}
    />
  );
}
