import { usePreventRemove } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import type { PageSelection } from '../../components/pages/usePageSelection';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Sheet } from '../../components/sheet/Sheet';
import { useSheet } from '../../components/sheet/useSheet';
import type { Page } from '../../core/model/page';
import { listRedactions } from '../../core/redaction/listRedactions';
import type { RedactionTarget } from '../../core/redaction/redactionGeometry';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { resolveCanvasState } from '../../workflows/redaction/redactionCanvas';
import { CompactLayout } from './CompactLayout';
import { LineChooser } from './LineChooser';
import { RedactCanvas } from './RedactCanvas';
import { RedactHint } from './RedactHint';
import { SuggestionSheet } from './SuggestionSheet';
import { UnconfirmedBoxSheet } from './UnconfirmedBoxSheet';
import { useRedactionActions } from './useRedactionActions';
import { useSuggestions } from './useSuggestions';
import { useUnconfirmedBox } from './useUnconfirmedBox';
import { WideLayout } from './WideLayout';

export function RedactEditor({ selection }: { selection: PageSelection }): ReactNode {
  const { draft, page, pageIndex, selectPage } = selection;
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  const { redactTargets, undoRedaction } = useRedactionActions(draft.id);
  const box = useUnconfirmedBox((rect) => redactTargets([{ pageId: page.id, rect }]));
  const suggestions = useSuggestions(selection);
  const suggestionSheet = useSheet();
  const lineSheet = useSheet<Page>();
  // Its subject is the navigation that the unconfirmed box has blocked.
  const boxSheet = useSheet<{ repeat(): void }>();
  usePreventRemove(box.rect !== null, boxSheet.openSheet);
  const redactions = listRedactions(draft.pages);
  // The header undoes only what is in view, so that nothing is revealed unnoticed.
  const latestOnPage = redactions.find(({ pageId }) => pageId === page.id);
  const pagePosition = t('common.pagePosition', {
    pageNumber: pageIndex + 1,
    pageCount: draft.pages.length,
  });

  function requestPage(targetIndex: number): void {
    const showPage = (): void => selectPage(draft.pages[targetIndex].id);
    if (box.rect && targetIndex !== pageIndex) boxSheet.openSheet({ repeat: showPage });
    else showPage();
  }

  function redactAndShow(targets: RedactionTarget[]): void {
    void redactTargets(targets);
    const isOnOtherPages = targets.every(({ pageId }) => pageId !== page.id);
    if (isOnOtherPages && !box.rect) selectPage(targets[0].pageId);
  }

  function redactLines(targets: RedactionTarget[]): void {
    void redactTargets(targets);
    lineSheet.visibility.onClose();
  }

  function undoLastStep(): void {
    if (box.rect) box.removeBox();
    else if (latestOnPage) undoRedaction(latestOnPage);
  }

  const header = (
    <ScreenHeader
      title={t('redact.title')}
      subtitle={pagePosition}
      leadingAction="close"
      hasDivider={isWideLayout}
      trailing={
        <IconButton
          icon="arrow-undo"
          accessibilityLabel={t('redact.undoLast')}
          isDisabled={!box.rect && !latestOnPage}
          onPress={undoLastStep}
        />
      }
    />
  );
  const hint = (
    <RedactHint
      step={box.step}
      occurrenceCount={suggestions.occurrences.flatMap(({ targets }) => targets).length}
      onShowOccurrences={suggestionSheet.openSheet}
    />
  );
  const Layout = isWideLayout ? WideLayout : CompactLayout;
  return (
    <>
      <Layout
        header={header}
        canvas={<RedactCanvas selection={selection} box={box} hint={hint} />}
        selection={selection}
        box={box}
        redactions={redactions}
        suggestions={suggestions}
        canChooseLines={resolveCanvasState(page).status === 'ready'}
        onSelectPage={requestPage}
        onShowSuggestions={suggestionSheet.openSheet}
        onChooseLines={() => lineSheet.openSheet(page)}
        onRedact={redactAndShow}
        onUndo={undoRedaction}
      />
      <SuggestionSheet
        {...suggestionSheet.visibility}
        suggestions={suggestions}
        pages={draft.pages}
        onRedact={redactAndShow}
      />
      <Sheet
        {...lineSheet.visibility}
        title={t('redact.lines.title')}
        subtitle={pagePosition}
        hasList
      >
        {lineSheet.subject && <LineChooser page={lineSheet.subject} onRedact={redactLines} />}
      </Sheet>
      <UnconfirmedBoxSheet
        {...boxSheet.visibility}
        box={box}
        onContinue={() => boxSheet.subject?.repeat()}
      />
    </>
  );
}
