import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportFlow } from '../../components/importing/useImportFlow';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ModeSwitch } from '../../components/ModeSwitch';
import { Sheet, type SheetVisibility } from '../../components/sheet/Sheet';
import { useDeferredAction } from '../../components/sheet/useDeferredAction';
import type { Draft } from '../../core/model/draft';
import type { PageMode } from '../../core/model/page';
import { useSetting } from '../../hooks/useSetting';
import { openCapture } from '../../navigation/routes';

/** Asks for the mode and the source of more pages. It also holds the import's own sheets. */
export function AddPagesSheet({
  draft,
  ...visibility
}: { draft: Draft } & SheetVisibility): ReactNode {
  const { t } = useTranslation();
  const [defaultMode] = useSetting('defaultMode');
  const [chosenMode, setChosenMode] = useState<PageMode | null>(null);
  const mode = chosenMode ?? draft.pages.at(-1)?.mode ?? defaultMode;
  const { importPhotos, importFiles, importSheets } = useImportFlow({ draftId: draft.id, mode });
  const { closeThenRun, runDeferredAction } = useDeferredAction(visibility.onClose);
  return (
    <>
      <Sheet {...visibility} title={t('pages.add.title')} onDismissed={runDeferredAction}>
        <ModeSwitch mode={mode} onChange={setChosenMode} />
        <ListGroup>
          <ListRow
            icon="scan-outline"
            title={t('pages.add.camera')}
            subtitle={t('pages.add.cameraHint')}
            onPress={() => closeThenRun(() => openCapture({ draftId: draft.id, mode }))}
          />
          <ListRow
            icon="images-outline"
            title={t('capture.sources.library')}
            subtitle={t('capture.sources.libraryHint')}
            onPress={() => closeThenRun(importPhotos)}
          />
          <ListRow
            icon="folder-open-outline"
            title={t('capture.sources.files')}
            subtitle={t('capture.sources.filesHint')}
            onPress={() => closeThenRun(importFiles)}
          />
        </ListGroup>
      </Sheet>
      {importSheets}
    </>
  );
}
