import { useEffect, useRef, useState } from 'react';
import { throwIfAborted } from '../../core/model/appError';
import { useRuntime } from '../../hooks/useRuntime';
import type { InputFile } from '../../services/inputFile';
import { convertDiagramPhoto } from '../../workflows/diagram/convertDiagramPhoto';
import { storeDiagramPhoto } from '../../workflows/diagram/storeDiagramPhoto';

export type ConversionPhase = 'storing' | 'reading' | 'connecting';

interface Conversion {
  /** Null unless a conversion is running. */
  phase: ConversionPhase | null;
  /** Without `file`, the stored photo is converted again. */
  convertPhoto(file?: InputFile): Promise<void>;
  cancelConversion(): void;
}

export function useConversion(diagramId: string): Conversion {
  const runtime = useRuntime();
  const [phase, setPhase] = useState<ConversionPhase | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function convertPhoto(file?: InputFile): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    try {
      setPhase('storing');
      if (file) await storeDiagramPhoto(runtime, diagramId, file, signal);
      throwIfAborted(signal);
      setPhase('reading');
      await convertDiagramPhoto(runtime, diagramId, {
        signal,
        onModelRequest: () => setPhase('connecting'),
      });
    } finally {
      if (!signal.aborted) setPhase(null);
    }
  }

  // The recognizer and the model cannot be interrupted, so their late results are dropped.
  function cancelConversion(): void {
    controllerRef.current?.abort();
    setPhase(null);
  }

  return { phase, convertPhoto, cancelConversion };
}
