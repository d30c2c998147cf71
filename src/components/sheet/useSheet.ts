import { useCallback, useState } from 'react';
import type { SheetVisibility } from './Sheet';

export interface SheetController<Subject> {
  /** What the sheet was last opened for. It is kept while the sheet fades out. */
  subject: Subject | null;
  openSheet(subject: Subject): void;
  /** Spread this onto the sheet. */
  visibility: SheetVisibility;
}

export function useSheet<Subject = void>(): SheetController<Subject> {
  const [subject, setSubject] = useState<Subject | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const openSheet = useCallback((nextSubject: Subject) => {
    setSubject(nextSubject);
    setIsVisible(true);
  }, []);
  const onClose = useCallback(() => setIsVisible(false), []);
  return { subject, openSheet, visibility: { isVisible, onClose } };
}
