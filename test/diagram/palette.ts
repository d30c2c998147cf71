import type { DiagramPalette } from '../../src/core/diagram/renderDiagram';

export const PALETTE: DiagramPalette = {
  background: 'white',
  nodeFill: 'white',
  nodeBorder: 'blue',
  edge: 'gray',
  text: 'black',
};
