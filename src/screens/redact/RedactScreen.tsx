import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { usePageSelection } from '../../components/pages/usePageSelection';
import type { Draft } from '../../core/model/draft';
import { useRecord } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { ThemeContext } from '../../theme/ThemeContext';
import { NotFoundScreen } from '../notFound/NotFoundScreen';
import { RedactEditor } from './RedactEditor';

function DraftRedactor({ draft, pageId }: { draft: Draft; pageId?: string }): ReactNode {
  const selection = usePageSelection(draft, pageId);
  if (!selection) return <NotFoundScreen />;
  return (
    <ThemeContext value="dark">
      <RedactEditor selection={selection} />
    </ThemeContext>
  );
}

export function RedactScreen(): ReactNode {
  const { draftId, pageId } = useLocalSearchParams<{ draftId: string; pageId?: string }>();
  const draft = useRecord(useRuntime().stores.drafts, draftId);
  return draft ? <DraftRedactor draft={draft} pageId={pageId} /> : <NotFoundScreen />;
}
