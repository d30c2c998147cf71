import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import type { ExportControls } from '../useExport';

export function ExportButtons({ runningExport, startExport }: ExportControls): ReactNode {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        label={t('common.share')}
        icon="share-outline"
        tone="quiet"
        isBusy={runningExport === 'share'}
        onPress={() => startExport('share')}
      />
      <Button
        label={t('markup.keep')}
        isBusy={runningExport === 'keep'}
        onPress={() => startExport('keep')}
      />
    </ButtonRow>
  );
}
