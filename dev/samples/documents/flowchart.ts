import type { PageElement, SamplePage } from '../samplePage';

const BLUE = '#1E40AF';
const GREEN = '#15803D';
const RED = '#B91C1C';
const BLACK = '#23272F';

function createStroke(svgPath: string, color: string): PageElement {
  return { svgPath, color, strokeWidth: 3.5 };
}

function createLabel(text: string, x: number, y: number, color = BLACK): PageElement {
  return { text, x, y: y + 8, color, fontSize: 22, isBold: true, alignment: 'center' };
}

/** A slightly uneven box around the center `x`, `y`. */
function createNode(text: string, x: number, y: number): PageElement[] {
  const outline = `M${x - 104} ${y - 29}q100-6 208-1q4 30 0 60q-110 5-207 0q-5-30 1-64`;
  return [createStroke(outline, BLUE), createLabel(text, x, y)];
}

export const FLOWCHART_PAGE: SamplePage = {
  size: { width: 760, height: 570 },
  backgroundColor: '#F1F4F5',
  elements: [
    {
      svgPath: 'M540 90q70-40 150 0t-120 50M70 470q60-50 90 30',
      color: '#EBEEF0',
      strokeWidth: 44,
    },
    ...createNode('Order received', 380, 66),
    createStroke('M380 102q3 24 0 46m-9-12l9 13l10-13', BLACK),
    createStroke('M380 156q56 26 112 58q-54 32-112 58q-60-28-112-58q56-32 116-60', RED),
    createLabel('In stock?', 380, 214),
    createStroke('M260 214q-46-3-88 1q-3 50 0 98m-10-13l10 14l9-14', BLACK),
    createLabel('Yes', 212, 190, GREEN),
    createStroke('M500 214q46-3 88 1q3 50 0 98m-10-13l10 14l9-14', BLACK),
    createLabel('No', 546, 190, RED),
    ...createNode('Pack items', 172, 354),
    ...createNode('Reorder', 588, 354),
    createStroke('M474 354q-96 5-186 0m14-10l-15 10l15 10', BLACK),
    createStroke('M172 392q-3 54 1 102q48 3 92 0m-13-10l14 10l-14 10', BLACK),
    ...createNode('Ship order', 380, 494),
  ],
};

/** What a language model might answer for the labels above. */
export const FLOWCHART_SOURCE = `flowchart TD
  A[Order received] --> B{In stock?}
  B -->|Yes| C[Pack items]
  B -->|No| D[Reorder]
  D --> C
  C --> E[Ship order]`;
