import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useHasScreenEntered } from '../../hooks/useHasScreenEntered';
import { ShareImport } from './ShareImport';

export function IncomingShareScreen(): ReactNode {
  const { requestId } = useLocalSearchParams<{ requestId?: string }>();
  const hasScreenEntered = useHasScreenEntered();
  return <ShareImport key={requestId} hasScreenEntered={hasScreenEntered} />;
}
