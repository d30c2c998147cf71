import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useHasScreenEntered } from '../../hooks/useHasScreenEntered';
import { useRecord } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { ThemeContext } from '../../theme/ThemeContext';
import { NotFoundScreen } from '../notFound/NotFoundScreen';
import type { CaptureParams } from './captureParams';
import { CaptureSession } from './CaptureSession';

export function CaptureScreen(): ReactNode {
  const params = useLocalSearchParams<CaptureParams>();
  const hasScreenEntered = useHasScreenEntered();
  const draft = useRecord(useRuntime().stores.drafts, params.draftId);
  if (params.draftId !== undefined && !draft) return <NotFoundScreen />;
  return (
    <ThemeContext value="dark">
      <CaptureSession key={params.requestId} params={params} hasScreenEntered={hasScreenEntered} />
    </ThemeContext>
  );
}
