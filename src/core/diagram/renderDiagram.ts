import type { Size } from '../model/geometry';
import { loadMermaid } from './loadMermaid';

export interface DiagramPalette {
  background: string;
  nodeFill: string;
  nodeBorder: string;
  edge: string;
  text: string;
}

export interface RenderedDiagram extends Size {
  svg: string;
}

/** Tighter than Mermaid's defaults, so that labels stay legible in a phone's preview. */
const LAYOUT_OPTIONS = {
  nodeSpacing: 28,
  rankSpacing: 26,
  padding: 8,
  diagramPadding: 2,
  minNodeWidth: 40,
  wrappingWidth: 160,
};

/** Lays out a `source` that `parseDiagram` has accepted. */
export async function renderDiagram(
  source: string,
  palette: DiagramPalette,
): Promise<RenderedDiagram> {
  const mermaid = await loadMermaid();
  return mermaid.render('diagram', source, {
    config: {
      theme: 'redux',
      flowchart: LAYOUT_OPTIONS,
      themeVariables: {
        fontSize: '16px',
        strokeWidth: 1.5,
        radius: 8,
        mainBkg: palette.nodeFill,
        nodeBorder: palette.nodeBorder,
        lineColor: palette.edge,
        arrowheadColor: palette.edge,
        textColor: palette.text,
        nodeTextColor: palette.text,
        titleColor: palette.text,
        flowchartEdgeLabelColor: palette.text,
        flowchartEdgeLabelBackground: palette.background,
        clusterBkg: palette.background,
        clusterBorder: palette.edge,
      },
    },
  });
}
