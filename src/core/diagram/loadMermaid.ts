import type * as FlowchartPackage from '@mermaid-js/diagram-flowchart';
import type * as BasePackage from '@mermaid-js/mermaid-base';
import { MAX_EDGE_COUNT } from './flowchart';

type Mermaid = ReturnType<typeof BasePackage.createMermaid>;

let mermaidPromise: Promise<Mermaid> | null = null;

async function initializeMermaid(): Promise<Mermaid> {
  /* eslint-disable @typescript-eslint/no-require-imports -- Jest cannot run import(). */
  const { createMermaid }: typeof BasePackage = require('@mermaid-js/mermaid-base');
  const { flowchart }: typeof FlowchartPackage = require('@mermaid-js/diagram-flowchart');
  /* eslint-enable @typescript-eslint/no-require-imports */
  const mermaid = createMermaid();
  await mermaid.registerPlugins([flowchart]);
  mermaid.initialize({
    maxEdges: MAX_EDGE_COUNT,
    // Text is measured with built-in tables, which need no DOM.
    deterministic: true,
    output: { cssVariables: false },
  });
  return mermaid;
}

/** Evaluates Mermaid's modules on first use, so that they add nothing to the app's start. */
export function loadMermaid(): Promise<Mermaid> {
  mermaidPromise ??= initializeMermaid();
  return mermaidPromise;
}
