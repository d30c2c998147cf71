import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet, type SheetVisibility } from '../../../components/sheet/Sheet';
import { useDeferredAction } from '../../../components/sheet/useDeferredAction';
import { useSheet } from '../../../components/sheet/useSheet';
import { SwitchIndicator } from '../../../components/SwitchIndicator';
import { TextField } from '../../../components/TextField';
import { VaultBrowserSheet } from '../../../components/vaultBrowser/VaultBrowserSheet';
import type { Destination } from '../../../core/model/destination';
import type { DiagramDraft } from '../../../core/model/diagramDraft';
import { MAX_FILE_NAME_LENGTH } from '../../../core/vault/fileName';
import { getParentPath, joinPath } from '../../../core/vault/vaultPath';
import type { DiagramPlan } from '../../../workflows/diagram/planDiagramFiling';
import { useUpdateDiagram } from '../useUpdateDiagram';
import { formatNotePath } from './formatNotePath';

interface TargetSheetProps extends SheetVisibility {
  draft: DiagramDraft;
  destination: Destination;
  plan: DiagramPlan;
}

export function TargetSheet({
  draft,
  destination,
  plan: { notePath, noteDirectory, fileName },
  ...visibility
}: TargetSheetProps): ReactNode {
  const { t } = useTranslation();
  const updateDiagram = useUpdateDiagram(draft.id);
  const noteSheet = useSheet();
  const { closeThenRun, runDeferredAction } = useDeferredAction(visibility.onClose);
  const selectNote = (destinationNotePath: string | null): void =>
    updateDiagram({ destinationId: destination.id, destinationNotePath, failure: null });
  return (
    <>
      <Sheet
        {...visibility}
        title={t('diagram.target.sheetTitle')}
        onDismissed={runDeferredAction}
        footer={<Button label={t('common.done')} onPress={visibility.onClose} />}
      >
        <TextField
          label={t('diagram.target.title')}
          placeholder={t('common.untitled.diagram')}
          value={draft.title}
          onChangeText={(title) => updateDiagram({ title })}
          maxLength={MAX_FILE_NAME_LENGTH}
          returnKeyType="done"
        />
        <ListGroup label={t('diagram.target.label')}>
          <ListRow
            role="radio"
            isChecked={notePath === null}
            icon="add"
            title={t('diagram.target.newNote')}
            subtitle={notePath === null ? joinPath(noteDirectory, fileName) : fileName}
            onPress={() => selectNote(null)}
          />
          <ListRow
            role="radio"
            isChecked={notePath !== null}
            icon="document-text-outline"
            title={t('diagram.target.existingNote')}
            subtitle={
              notePath === null ? t('diagram.target.existingNoteHint') : formatNotePath(notePath)
            }
            onPress={() => closeThenRun(noteSheet.openSheet)}
          />
        </ListGroup>
        {draft.photo && (
          <ListGroup>
            <ListRow
              role="switch"
              isChecked={draft.isPhotoEmbedded}
              icon="image-outline"
              title={t('diagram.target.includePhoto')}
              subtitle={t('diagram.target.includePhotoHint')}
              trailing={<SwitchIndicator isOn={draft.isPhotoEmbedded} />}
              onPress={() => updateDiagram({ isPhotoEmbedded: !draft.isPhotoEmbedded })}
            />
          </ListGroup>
        )}
      </Sheet>
      <VaultBrowserSheet
        {...noteSheet.visibility}
        title={t('diagram.target.chooseNote')}
        destination={destination}
        mode="note"
        initialDirectory={getParentPath(notePath ?? '')}
        onSelect={selectNote}
      />
    </>
  );
}
