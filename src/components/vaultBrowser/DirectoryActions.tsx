import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';

interface DirectoryActionsProps {
  onCreate(): void;
  onConfirm(): void;
}

/** One row in a wide window, which leaves room for the list on a phone in landscape. */
export function DirectoryActions({ onCreate, onConfirm }: DirectoryActionsProps): ReactNode {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  const buttons = (
    <>
      <Button
        label={t('destinations.browser.newDirectory')}
        icon="add"
        tone="quiet"
        onPress={onCreate}
      />
      <Button label={t('destinations.browser.confirm')} onPress={onConfirm} />
    </>
  );
  return isWideLayout ? <ButtonRow>{buttons}</ButtonRow> : buttons;
}
