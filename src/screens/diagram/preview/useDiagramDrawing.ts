import { useCallback, useEffect, useState } from 'react';
import { renderDiagram } from '../../../core/diagram/renderDiagram';
import { useAsyncValue, type AsyncValue } from '../../../hooks/useAsyncValue';
import { useTheme } from '../../../theme/ThemeContext';
import type { ValidDiagram } from '../useParsedDiagram';
import { convertToDrawing, type DiagramDrawing } from './convertToDrawing';

/** Layout blocks the JavaScript thread, so it waits for a pause in typing. */
const DEBOUNCE_MS = 200;

export function useDiagramDrawing(diagram: ValidDiagram): AsyncValue<DiagramDrawing> {
  const { colors } = useTheme();
  const [{ source, flowchart }, setDebouncedDiagram] = useState(diagram);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedDiagram(diagram), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [diagram]);
  return useAsyncValue(
    useCallback(async () => {
      const renderedDiagram = await renderDiagram(source, {
        background: colors.surface,
        nodeFill: colors.background,
        nodeBorder: colors.accent,
        edge: colors.textSecondary,
        text: colors.text,
      });
      return convertToDrawing(renderedDiagram, flowchart, colors);
    }, [source, flowchart, colors]),
  );
}
