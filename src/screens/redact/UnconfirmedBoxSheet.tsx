import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet, type SheetVisibility } from '../../components/sheet/Sheet';
import { useDeferredAction } from '../../components/sheet/useDeferredAction';
import type { UnconfirmedBox } from './useUnconfirmedBox';

interface UnconfirmedBoxSheetProps extends SheetVisibility {
  box: UnconfirmedBox;
  /** Runs the navigation that the box has blocked. */
  onContinue(): void;
}

/** Confirming stays on the page, so that the user sees the result and any other occurrences. */
export function UnconfirmedBoxSheet({
  box,
  onContinue,
  ...visibility
}: UnconfirmedBoxSheetProps): ReactNode {
  const { t } = useTranslation();
  const { closeThenRun, runDeferredAction } = useDeferredAction(visibility.onClose);

  function confirmAndClose(): void {
    box.confirmBox();
    visibility.onClose();
  }

  function removeAndContinue(): void {
    box.removeBox();
    closeThenRun(onContinue);
  }

  return (
    <Sheet
      {...visibility}
      title={t('redact.unconfirmed.title')}
      onDismissed={runDeferredAction}
      footer={
        <>
          <Button label={t('redact.blackOut')} onPress={confirmAndClose} />
          <Button
            label={t('redact.unconfirmed.removeBox')}
            tone="neutral"
            onPress={removeAndContinue}
          />
        </>
      }
    >
      <AppText color="textSecondary">{t('redact.unconfirmed.message')}</AppText>
    </Sheet>
  );
}
