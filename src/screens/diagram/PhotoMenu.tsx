import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ActionSheet, type SheetAction } from '../../components/sheet/ActionSheet';
import { useSheet } from '../../components/sheet/useSheet';
import { type DiagramDraft, hasInitialSource } from '../../core/model/diagramDraft';

export interface PhotoMenuProps {
  draft: DiagramDraft;
  onTakePhoto(): void;
  onPickPhoto(): void;
  onConvertAgain(): void;
}

/** The header's camera button and its sheet. */
export function PhotoMenu({
  draft,
  onTakePhoto,
  onPickPhoto,
  onConvertAgain,
}: PhotoMenuProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet, visibility } = useSheet();
  const title = t(`diagram.photoSheet.${draft.photo ? 'replace' : 'add'}`);
  const actions: SheetAction[] = [
    { icon: 'camera-outline', title: t('capture.photoSource.takePhoto'), onPress: onTakePhoto },
    { icon: 'images-outline', title: t('capture.photoSource.choosePhoto'), onPress: onPickPhoto },
  ];
  if (draft.photo) {
    actions.push({
      icon: 'refresh-outline',
      title: t('diagram.photoSheet.convertAgain'),
      onPress: onConvertAgain,
    });
  }
  return (
    <>
      <IconButton
        icon="camera-outline"
        accessibilityLabel={title}
        isDisabled={draft.isSaving}
        onPress={openSheet}
      />
      <ActionSheet
        {...visibility}
        title={title}
        subtitle={hasInitialSource(draft) ? undefined : t('diagram.photoSheet.hint')}
        actions={actions}
      />
    </>
  );
}
