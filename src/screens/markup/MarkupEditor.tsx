import type { SkImage } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import type { Markup, Stroke } from '../../core/model/markup';
import { MarkupCanvas } from './canvas/MarkupCanvas';
import { BrushPreview } from './controls/BrushPreview';
import { DrawingControls } from './controls/DrawingControls';
import { ExportButtons } from './controls/ExportButtons';
import { MarkupHeader } from './MarkupHeader';
import { MarkupLayout } from './MarkupLayout';
import { useExport } from './useExport';
import { useStrokeHistory } from './useStrokeHistory';
import { useToolSelection } from './useToolSelection';

interface MarkupEditorProps {
  markup: Markup;
  photo: SkImage;
  storedStrokes: Stroke[];
}

export function MarkupEditor({ markup, photo, storedStrokes }: MarkupEditorProps): ReactNode {
  const { t } = useTranslation();
  const selection = useToolSelection();
  const [history, dispatchAction] = useStrokeHistory(markup.id, storedStrokes);
  const exportControls = useExport(markup, history.strokes);
  const isExporting = exportControls.runningExport !== null;
  const isErasing = selection.tool === 'eraser';
  const hint = t(isErasing ? 'markup.hints.erase' : 'markup.hints.draw');
  return (
    <Screen header={<MarkupHeader markupId={markup.id} hint={hint} />}>
      <MarkupLayout
        canvas={
          <MarkupCanvas
            photo={photo}
            strokes={history.visibleStrokes}
            brush={selection.brush}
            isErasing={isErasing}
            isDisabled={isExporting}
            dispatchAction={dispatchAction}
          />
        }
        controls={
          <DrawingControls
            selection={selection}
            history={history}
            isHistoryLocked={isExporting}
            dispatchAction={dispatchAction}
          />
        }
        brushPreview={<BrushPreview selection={selection} />}
        buttons={<ExportButtons {...exportControls} />}
      />
    </Screen>
  );
}
