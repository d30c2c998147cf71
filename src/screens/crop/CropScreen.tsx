import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecord } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { ThemeContext } from '../../theme/ThemeContext';
import { NotFoundScreen } from '../notFound/NotFoundScreen';
import { CropEditor } from './CropEditor';

export function CropScreen(): ReactNode {
  const { draftId, pageId } = useLocalSearchParams<{ draftId: string; pageId?: string }>();
  const draft = useRecord(useRuntime().stores.drafts, draftId);
  const page = draft?.pages.find(({ id }) => id === pageId);
  if (!draft || !page) return <NotFoundScreen />;
  return (
    <ThemeContext value="dark">
      <CropEditor key={page.id} draft={draft} page={page} />
    </ThemeContext>
  );
}
