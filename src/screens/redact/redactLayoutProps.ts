import type { ReactNode } from 'react';
import type { PageSelection } from '../../components/pages/usePageSelection';
import type { RedactionSummary } from '../../core/redaction/listRedactions';
import type { RedactionTarget } from '../../core/redaction/redactionGeometry';
import type { Suggestions } from './useSuggestions';
import type { UnconfirmedBox } from './useUnconfirmedBox';

export interface RedactLayoutProps {
  header: ReactNode;
  canvas: ReactNode;
  selection: PageSelection;
  box: UnconfirmedBox;
  redactions: RedactionSummary[];
  suggestions: Suggestions;
  canChooseLines: boolean;
  onSelectPage(pageIndex: number): void;
  onShowSuggestions(): void;
  onChooseLines(): void;
  onRedact(targets: RedactionTarget[]): void;
  onUndo(redaction: RedactionSummary): void;
}
