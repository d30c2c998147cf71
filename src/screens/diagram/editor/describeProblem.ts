import type { TFunction } from 'i18next';
import type { DiagramProblem } from '../../../core/diagram/diagramProblem';
import { MAX_EDGE_COUNT, MAX_NODE_COUNT, MAX_SOURCE_LENGTH } from '../../../core/diagram/flowchart';

export function describeProblem(t: TFunction, { kind, lineNumber, token }: DiagramProblem): string {
  const message = t(`diagram.problems.${kind}`, {
    token,
    maxNodeCount: MAX_NODE_COUNT,
    maxEdgeCount: MAX_EDGE_COUNT,
    maxSourceLength: MAX_SOURCE_LENGTH,
  });
  return lineNumber === null ? message : t('diagram.editor.problemAtLine', { lineNumber, message });
}
