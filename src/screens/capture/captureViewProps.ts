import type { Page, PageMode } from '../../core/model/page';

/** What the views for the document scanner and for the plain camera have in common. */
export interface CaptureViewProps {
  title: string;
  mode: PageMode;
  addedPages: Page[];
  onModeChange(mode: PageMode): void;
  onImport(): void;
  onDone(): void;
}
