import { useCallback, useState } from 'react';
import type { SheetVisibility } from './Sheet';

interface SheetController<Subject> {
  /** What the sheet was last opened for. It is kept while the sheet fades out. */
  subject: Subject | null;
  /** Use this as the key of a sheet whose own state must start anew each time that it opens. */
  openCount: number;
  openSheet(subject: Subject): void;
  /** Spread this onto the sheet. */
  visibility: SheetVisibility;
}

export function useSheet<Subject = void>(): SheetController<Subject> {
  const [subject, setSubject] = useState<Subject | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const [openCount, setOpenCount] = useState(0);
  const openSheet = useCallback((nextSubject: Subject) => {
    setSubject(nextSubject);
    setOpenCount((count) => count + 1);
    setIsVisible(true);
  }, []);
  const onClose = useCallback(() => setIsVisible(false), []);
  return { subject, openCount, openSheet, visibility: { isVisible, onClose } };
}
