import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportFlow } from '../../components/importing/useImportFlow';
import { ModeSwitch } from '../../components/ModeSwitch';
import { ActionSheet, type SheetAction } from '../../components/sheet/ActionSheet';
import type { SheetVisibility } from '../../components/sheet/Sheet';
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
  const { sourceActions, importSheets } = useImportFlow({ draftId: draft.id, mode });
  const cameraAction: SheetAction = {
    icon: 'scan-outline',
    title: t('capture.photoSource.camera'),
    subtitle: t('pages.add.cameraHint'),
    onPress: () => openCapture({ draftId: draft.id, mode }),
  };
  return (
    <>
      <ActionSheet
        {...visibility}
        title={t('pages.add.title')}
        actions={[cameraAction, ...sourceActions]}
      >
        <ModeSwitch mode={mode} onChange={setChosenMode} />
      </ActionSheet>
      {importSheets}
    </>
  );
}
