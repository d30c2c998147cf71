import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChooseDestination } from '../../hooks/useChooseDestination';
import { useDestination, useDestinations } from '../../hooks/useDestination';
import { Button } from '../Button';
import { ListGroup } from '../ListGroup';
import { Sheet, type SheetVisibility } from '../sheet/Sheet';
import { useDeferredAction } from '../sheet/useDeferredAction';
import { DestinationRow } from './DestinationRow';
import { RefusedDirectoriesNote } from './RefusedDirectoriesNote';

interface DestinationSheetProps extends SheetVisibility {
  /** The Destination to mark as selected. Null marks the active one. */
  destinationId: string | null;
  /** Also called for a Destination that was just added. */
  onSelect(destinationId: string): void;
}

/** Keep it mounted after it closes: the directory picker opens only once it is dismissed. */
export function DestinationSheet({
  destinationId,
  onSelect,
  ...visibility
}: DestinationSheetProps): ReactNode {
  const { t } = useTranslation();
  const destinations = useDestinations();
  const selectedDestination = useDestination(destinationId);
  const { chooseDestination } = useChooseDestination();
  const { closeThenRun, runDeferredAction } = useDeferredAction(visibility.onClose);

  async function addAndSelectDestination(): Promise<void> {
    const addedId = await chooseDestination();
    if (addedId !== null) onSelect(addedId);
  }

  return (
    <Sheet {...visibility} title={t('destinations.sheetTitle')} onDismissed={runDeferredAction}>
      {destinations.length > 0 && (
        <ListGroup>
          {destinations.map((destination) => (
            <DestinationRow
              key={destination.id}
              destination={destination}
              isSelected={destination.id === selectedDestination?.id}
              onPress={() => {
                if (destination.id !== selectedDestination?.id) onSelect(destination.id);
                visibility.onClose();
              }}
            />
          ))}
        </ListGroup>
      )}
      <Button
        label={t('destinations.add')}
        icon="add"
        tone="quiet"
        onPress={() => closeThenRun(addAndSelectDestination)}
      />
      <RefusedDirectoriesNote />
    </Sheet>
  );
}
