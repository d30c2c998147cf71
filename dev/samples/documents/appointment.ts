import {
  createA4Page,
  createHeading,
  createParagraph,
  createTable,
  RECIPIENT_ADDRESS,
  RIGHT_ALIGNED,
} from '../samplePage';

const BRAND_COLOR = '#166534';

export const APPOINTMENT_PAGE = createA4Page('Linden Dental · 3 Example Square · 10117 Berlin', [
  { svgPath: 'M58 58h8v8h8v8h-8v8h-8v-8h-8v-8h8z', color: BRAND_COLOR },
  { text: 'Linden Dental', x: 86, y: 79, fontSize: 26, isBold: true, color: BRAND_COLOR },
  ...createParagraph(150, RECIPIENT_ADDRESS),
  ...createParagraph(150, ['Date 18.02.2025'], RIGHT_ALIGNED),
  createHeading('Appointment confirmation', 272),
  ...createParagraph(320, [
    'We look forward to seeing you for your yearly check-up. Please bring',
    'your insurance card, and arrive ten minutes early.',
  ]),
  ...createTable(404, [
    ['Treatment', 'Check-up and cleaning'],
    ['Room', 'Second floor, room 4'],
    ['Appointment', '27.03.2025 at 09:30'],
  ]),
  ...createParagraph(548, [
    'If you cannot come, please call us the day before, so that we can offer',
    'the time to someone else.',
  ]),
  ...createParagraph(630, ['Kind regards,', 'Your Linden Dental team']),
]);
