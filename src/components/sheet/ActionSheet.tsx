import type { ReactNode } from 'react';
import { ListGroup } from '../ListGroup';
import { ListRow, type ListRowProps } from '../ListRow';
import { Sheet, type SheetVisibility } from './Sheet';
import { useDeferredAction } from './useDeferredAction';

export interface SheetAction extends ListRowProps {
  onPress(): void;
}

interface ActionSheetProps extends SheetVisibility {
  title: string;
  subtitle?: string;
  actions: SheetAction[];
  /** Shown above the actions. */
  children?: ReactNode;
}

/** Closes on a choice, and runs it once dismissed. Keep the sheet mounted until then. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactNode {
  const { closeThenRun, runDeferredAction } = useDeferredAction(sheetProps.onClose);
  return (
    <Sheet {...sheetProps} onDismissed={runDeferredAction}>
      {children}
      <ListGroup>
        {actions.map((action, actionIndex) => (
          <ListRow
            key={actionIndex}
            trailing={action.role ? undefined : null}
            {...action}
            onPress={() => closeThenRun(action.onPress)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
