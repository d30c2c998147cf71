import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { useSheet } from '../../components/sheet/useSheet';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import { navigateBack } from '../../navigation/routes';
import { discardMarkup } from '../../workflows/markup/discardMarkup';

export function MarkupHeader({ markupId, hint }: { markupId: string; hint?: string }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showError = useShowError();
  const discardSheet = useSheet();
  return (
    <>
      <ScreenHeader
        title={t('markup.title')}
        subtitle={hint}
        leadingAction="close"
        hasDivider
        trailing={
          <IconButton
            icon="trash-outline"
            accessibilityLabel={t('common.discard')}
            onPress={discardSheet.openSheet}
          />
        }
      />
      <ConfirmSheet
        {...discardSheet.visibility}
        title={t('markup.discard.title')}
        message={t('markup.discard.message')}
        confirmLabel={t('common.discard')}
        onConfirm={() => void discardMarkup(runtime, markupId).then(navigateBack, showError)}
      />
    </>
  );
}
