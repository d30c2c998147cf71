import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { usePageSelection } from '../../components/pages/usePageSelection';
import { Screen } from '../../components/Screen';
import type { Draft } from '../../core/model/draft';
import { useLastKnownRecord } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { navigateBack } from '../../navigation/routes';
import { ThemeContext } from '../../theme/ThemeContext';
import { NotFoundScreen } from '../notFound/NotFoundScreen';
import { PageViewer } from './PageViewer';

/** Deleting the last page returns to the Page editor, which has the empty state. */
function DraftViewer({ draft, pageId }: { draft: Draft; pageId?: string }): ReactNode {
  const selection = usePageSelection(draft, pageId);
  const isEmpty = selection === null;
  useEffect(() => {
    if (isEmpty) navigateBack();
  }, [isEmpty]);
  return isEmpty ? <Screen>{null}</Screen> : <PageViewer selection={selection} />;
}

export function PageViewerScreen(): ReactNode {
  const { draftId, pageId } = useLocalSearchParams<{ draftId: string; pageId?: string }>();
  const draft = useLastKnownRecord(useRuntime().stores.drafts, draftId);
  if (!draft) return <NotFoundScreen />;
  return (
    <ThemeContext value="dark">
      <DraftViewer draft={draft} pageId={pageId} />
    </ThemeContext>
  );
}
