import type { ReactNode } from 'react';
import { useFilingActions } from '../../components/documents/useFilingActions';
import { ActionSheet } from '../../components/sheet/ActionSheet';
import type { SheetVisibility } from '../../components/sheet/Sheet';
import type { Filing } from '../../core/model/filing';

export function FilingActionSheet({
  filing,
  ...visibility
}: SheetVisibility & { filing: Filing }): ReactNode {
  const { allActions } = useFilingActions(filing);
  return <ActionSheet {...visibility} title={filing.title} actions={allActions} />;
}
