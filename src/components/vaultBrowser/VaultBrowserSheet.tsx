import type { ReactNode } from 'react';
import { Sheet, type SheetVisibility } from '../sheet/Sheet';
import { VaultBrowser, type VaultBrowserProps } from './VaultBrowser';

interface VaultBrowserSheetProps extends SheetVisibility, VaultBrowserProps {
  title: string;
}

/** Picks a directory or a note of a Destination, and closes on a choice. It writes nothing. */
export function VaultBrowserSheet({
  destination,
  mode,
  initialDirectory,
  onSelect,
  ...sheetProps
}: VaultBrowserSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps} hasList>
      <VaultBrowser
        destination={destination}
        mode={mode}
        initialDirectory={initialDirectory}
        onSelect={(path) => {
          onSelect(path);
          sheetProps.onClose();
        }}
      />
    </Sheet>
  );
}
