import { createParagraph, type PageElement, type SamplePage } from '../samplePage';

const CENTERED = { x: 170, alignment: 'center' } as const;

function createRow(y: number, label: string, value: string, isBold = false): PageElement[] {
  const style = { y, isBold, fontSize: isBold ? 18 : 14 };
  return [
    { ...style, text: label, x: 28 },
    { ...style, text: value, x: 312, alignment: 'right' },
  ];
}

function createDashedRule(y: number): PageElement {
  return { svgPath: `M28 ${y}${'h4m4 0'.repeat(36)}`, color: '#44474D', strokeWidth: 1 };
}

export const RECEIPT_PAGE: SamplePage = {
  size: { width: 340, height: 600 },
  backgroundColor: '#FBFAF5',
  elements: [
    { ...CENTERED, text: 'Corner Hardware', y: 64, fontSize: 24, isBold: true },
    ...createParagraph(94, ['5 Example Lane, 10119 Berlin', 'Receipt 0482'], CENTERED),
    ...createRow(164, '01.03.2025', '11:42'),
    createDashedRule(182),
    ...createRow(214, 'Wood screws 4x40', '4,29'),
    ...createRow(242, 'Wall plugs', '2,49'),
    ...createRow(270, 'Shelf bracket, 2 pcs', '9,98'),
    ...createRow(298, 'Masking tape', '3,19'),
    ...createRow(326, 'Sandpaper', '3,85'),
    createDashedRule(348),
    ...createRow(384, 'TOTAL', '23,80 €', true),
    ...createRow(416, 'incl. VAT 19%', '3,80 €'),
    ...createRow(444, 'Paid by card', '23,80 €'),
    createDashedRule(468),
    ...createParagraph(
      514,
      ['Thank you for your visit!', 'Keep this receipt for returns.'],
      CENTERED,
    ),
  ],
};
