import { useCallback, useState } from 'react';
import type { DiagramProblem } from '../../core/diagram/diagramProblem';
import type { Flowchart } from '../../core/diagram/flowchart';
import { parseDiagram } from '../../core/diagram/parseDiagram';
import { useAsyncValue } from '../../hooks/useAsyncValue';

export interface ValidDiagram {
  source: string;
  flowchart: Flowchart;
}

export interface DiagramStatus {
  /** The latest source without a problem. */
  validDiagram: ValidDiagram | null;
  problem: DiagramProblem | null;
  isSavable: boolean;
}

export function useParsedDiagram(source: string): DiagramStatus {
  const { value: parsed, isLoading } = useAsyncValue(
    useCallback(async () => ({ source, ...(await parseDiagram(source)) }), [source]),
  );
  const [validDiagram, setValidDiagram] = useState<ValidDiagram | null>(null);
  if (parsed?.flowchart && parsed !== validDiagram) setValidDiagram(parsed);
  return {
    validDiagram,
    problem: parsed?.problem ?? null,
    isSavable: !isLoading && (parsed?.flowchart?.nodes.length ?? 0) > 0,
  };
}
