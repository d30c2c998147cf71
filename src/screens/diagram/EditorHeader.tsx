import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DestinationSheet } from '../../components/destinations/DestinationSheet';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSheet } from '../../components/sheet/useSheet';
import type { DiagramDraft } from '../../core/model/diagramDraft';
import { useDestination } from '../../hooks/useDestination';
import { useUpdateDiagram } from './useUpdateDiagram';

interface EditorHeaderProps {
  draft: DiagramDraft;
  trailing: ReactNode;
}

/** Shows the title, and below it the selector of the Destination. */
export function EditorHeader({ draft, trailing }: EditorHeaderProps): ReactNode {
  const { t } = useTranslation();
  const destination = useDestination(draft.destinationId);
  const updateDiagram = useUpdateDiagram(draft.id);
  const { openSheet, visibility } = useSheet();

  function selectDestination(destinationId: string): void {
    if (destinationId === draft.destinationId) return;
    updateDiagram({ destinationId, destinationNotePath: null, failure: null });
  }

  return (
    <>
      <ScreenHeader
        title={draft.title.trim() || t('diagram.title')}
        subtitle={destination?.displayName}
        onTitlePress={destination && !draft.isSaving ? openSheet : undefined}
        trailing={trailing}
      />
      <DestinationSheet
        {...visibility}
        destinationId={draft.destinationId}
        onSelect={selectDestination}
      />
    </>
  );
}
