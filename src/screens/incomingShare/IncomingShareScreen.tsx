import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useHasScreenEntered } from '../../hooks/useHasScreenEntered';
import { useShowError } from '../../hooks/useShowError';
import { useServices } from '../../services/ServicesContext';
import type { IncomingShare } from '../../services/systemEntry';
import { ShareImport } from './ShareImport';

const EMPTY_SHARE: IncomingShare = { files: [], unsupportedItemCount: 0 };

export function IncomingShareScreen(): ReactNode {
  const { requestId } = useLocalSearchParams<{ requestId?: string }>();
  const { systemEntry } = useServices();
  const showError = useShowError();
  const hasScreenEntered = useHasScreenEntered();
  const [share, setShare] = useState<IncomingShare | null>(null);

  useEffect(() => {
    if (!hasScreenEntered) return;
    systemEntry.readIncomingShare().then(setShare, (error: unknown) => {
      showError(error);
      setShare(EMPTY_SHARE);
    });
  }, [requestId, hasScreenEntered, systemEntry, showError]);

  // Both a link and the return to the foreground announce a share. Only other files start over.
  return <ShareImport key={share?.files.map(({ uri }) => uri).join()} share={share} />;
}
