import { useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../components/LoadingState';
import { PageCanvas } from '../../components/pages/PageCanvas';
import { usePageSelection } from '../../components/pages/usePageSelection';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSheet } from '../../components/sheet/useSheet';
import type { Draft } from '../../core/model/draft';
import { useLastKnownRecord } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { NotFoundScreen } from '../notFound/NotFoundScreen';
import { AddPagesSheet } from './AddPagesSheet';
import { EditorControls } from './EditorControls';
import { EditorHeader } from './EditorHeader';
import { EditorLayout } from './EditorLayout';
import { EditorMenu } from './EditorMenu';
import { EmptyEditor } from './EmptyEditor';
import { PageGrid } from './PageGrid';
import { useEditingLifecycle } from './useEditingLifecycle';

function PageEditor({ draft, initialPageId }: { draft: Draft; initialPageId?: string }): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const selection = usePageSelection(draft, initialPageId);
  const menu = useSheet();
  const addSheet = useSheet();
  useEditingLifecycle(draft.id);

  function renderContent(): ReactNode {
    if (!selection) return <EmptyEditor onAddPages={addSheet.openSheet} />;
    if (isFocused && draft.state === 'saving') {
      return (
        <Screen header={<ScreenHeader title={t('pages.title')} />}>
          <LoadingState message={t('pages.saving')} />
        </Screen>
      );
    }
    return (
      <>
        <EditorLayout
          header={<EditorHeader pages={draft.pages} onOpenMenu={menu.openSheet} />}
          canvas={<PageCanvas selection={selection} />}
          controls={<EditorControls selection={selection} />}
          renderGrid={(width) => (
            <PageGrid
              draftId={draft.id}
              selectedPageId={selection.page.id}
              width={width}
              onSelect={selection.selectPage}
              onAddPages={addSheet.openSheet}
            />
          )}
        />
        <EditorMenu {...menu.visibility} selection={selection} onAddPages={addSheet.openSheet} />
      </>
    );
  }

  // The sheet's import goes on while its first page replaces the empty state with the grid.
  return (
    <>
      {renderContent()}
      <AddPagesSheet {...addSheet.visibility} draft={draft} />
    </>
  );
}

export function PageEditorScreen(): ReactNode {
  const { draftId, pageId } = useLocalSearchParams<{ draftId: string; pageId?: string }>();
  const draft = useLastKnownRecord(useRuntime().stores.drafts, draftId);
  return draft ? (
    <PageEditor key={draft.id} draft={draft} initialPageId={pageId} />
  ) : (
    <NotFoundScreen />
  );
}
