import {
  createA4Page,
  createHeading,
  createParagraph,
  RECIPIENT_ADDRESS,
  RIGHT_ALIGNED,
} from '../samplePage';

const BRAND_COLOR = '#7C2D12';
const SIGNATURE_PATH =
  'M54 622c10-34 22-44 20-20s-6 26 6 6 10 14 22 2 8 10 20 0c14-26 20-24 14 8 12-18 14 2 28-6s22 0 40-6';

export const LETTER_PAGE = createA4Page('Harbour Insurance Ltd · 8 Example Quay · 20457 Hamburg', [
  { svgPath: 'M50 56h24v16q0 10-12 15q-12-5-12-15z', color: BRAND_COLOR },
  { text: 'Harbour Insurance', x: 86, y: 79, fontSize: 26, isBold: true, color: BRAND_COLOR },
  ...createParagraph(150, RECIPIENT_ADDRESS),
  ...createParagraph(150, ['Hamburg, 04.03.2025', 'Policy AB-10293'], RIGHT_ALIGNED),
  createHeading('Home insurance renewal', 272),
  ...createParagraph(320, ['Dear Sample Customer,']),
  ...createParagraph(362, [
    'Thank you for another year with us. Your home insurance renews on the',
    'same terms, and it now also covers bicycles kept in a locked cellar.',
  ]),
  ...createParagraph(428, [
    'You do not need to do anything. If you have moved, renovated or bought',
    'something valuable, please let us know so that we can adjust your cover.',
  ]),
  ...createParagraph(494, ['Please keep this letter with your policy documents.']),
  ...createParagraph(556, ['Yours sincerely,']),
  { svgPath: SIGNATURE_PATH, color: '#1D3FA8', strokeWidth: 1.8 },
  ...createParagraph(658, ['Alex Morgan', 'Customer care']),
]);
