import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { SaveFailureBanner } from '../../../components/saving/SaveFailureBanner';
import { SaveProgressRow } from '../../../components/saving/SaveProgressRow';
import type { DiagramDraft } from '../../../core/model/diagramDraft';
import { useChooseDestination } from '../../../hooks/useChooseDestination';
import { useDestination } from '../../../hooks/useDestination';
import { useSaveDiagram } from './useSaveDiagram';

interface SaveBarProps {
  draft: DiagramDraft;
  isSavable: boolean;
}

export function SaveBar({ draft, isSavable }: SaveBarProps): ReactNode {
  const { t } = useTranslation();
  const destination = useDestination(draft.destinationId);
  const { chooseDestination, isChoosing } = useChooseDestination();
  const { isSaving, isCancellable, startSave, cancelSave } = useSaveDiagram(draft.id);
  const isNoteMissing = draft.failure?.code === 'fileMissing' && draft.destinationNotePath !== null;

  if (isSaving) {
    return (
      <BottomBar>
        <SaveProgressRow
          label={isCancellable ? t('review.progress.writing') : t('diagram.appending')}
          progress={0.5}
          onCancel={isCancellable ? cancelSave : undefined}
        />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      {isNoteMissing ? (
        <Banner tone="error" title={t('review.notSaved')} message={t('diagram.noteMissing')} />
      ) : (
        <SaveFailureBanner failure={draft.failure} destination={destination} />
      )}
      {destination ? (
        <Button
          label={draft.failure ? t('common.retry') : t('common.save')}
          isDisabled={!isSavable}
          onPress={startSave}
        />
      ) : (
        <Button label={t('destinations.choose')} isBusy={isChoosing} onPress={chooseDestination} />
      )}
    </BottomBar>
  );
}
