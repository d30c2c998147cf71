import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet, type SheetVisibility } from './Sheet';
import { useDeferredAction } from './useDeferredAction';

interface ConfirmSheetProps extends SheetVisibility {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const { closeThenRun, runDeferredAction } = useDeferredAction(sheetProps.onClose);
  return (
    <Sheet
      {...sheetProps}
      onDismissed={runDeferredAction}
      footer={
        <>
          <Button label={confirmLabel} tone="error" onPress={() => closeThenRun(onConfirm)} />
          <Button label={t('common.cancel')} tone="neutral" onPress={sheetProps.onClose} />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}
