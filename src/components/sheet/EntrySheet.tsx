import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Sheet } from './Sheet';

interface EntrySheetProps {
  isVisible: boolean;
  title: string;
  isValid: boolean;
  /** Called for Done and for every other way of closing, so that typed text is never lost. */
  onFinish(): void;
  children: ReactNode;
}

export function EntrySheet({ isValid, onFinish, ...sheetProps }: EntrySheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      onClose={onFinish}
      footer={<Button label={t('common.done')} isDisabled={!isValid} onPress={onFinish} />}
    />
  );
}
