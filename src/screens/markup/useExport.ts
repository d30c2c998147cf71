import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { useState } from 'react';
import type { Markup, Stroke } from '../../core/model/markup';
import { useRuntime } from '../../hooks/useRuntime';
import { useRunWhenFocused } from '../../hooks/useRunWhenFocused';
import { useShowError } from '../../hooks/useShowError';
import { buildDraftHref } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { keepMarkup } from '../../workflows/markup/keepMarkup';
import { shareMarkup } from '../../workflows/markup/shareMarkup';

type ExportKind = 'share' | 'keep';

export interface ExportControls {
  runningExport: ExportKind | null;
  startExport(kind: ExportKind): void;
}

export function useExport(markup: Markup, strokes: Stroke[]): ExportControls {
  const runtime = useRuntime();
  const { sharing } = useServices();
  const showError = useShowError();
  const runWhenFocused = useRunWhenFocused();
  const [runningExport, setRunningExport] = useState<ExportKind | null>(null);

  async function runExport(kind: ExportKind): Promise<void> {
    if (kind === 'share') return shareMarkup(runtime, sharing, markup, strokes);
    await keepMarkup(runtime, markup, strokes);
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    runWhenFocused(() => router.push(buildDraftHref(markup.id, 'review')));
  }

  function startExport(kind: ExportKind): void {
    if (runningExport) return;
    setRunningExport(kind);
    runExport(kind)
      .catch(showError)
      .finally(() => setRunningExport(null));
  }

  return { runningExport, startExport };
}
