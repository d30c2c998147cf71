import {
  BODY_STYLE,
  createA4Page,
  createHeading,
  createParagraph,
  createTable,
  RECIPIENT_ADDRESS,
  RIGHT_ALIGNED,
} from '../samplePage';

const BRAND_COLOR = '#0E7490';
const FOOTER = 'Northfield Energy · 1 Example Road · 10115 Berlin';
const EPC_PAYLOAD =
  'BCD\n002\n1\nSCT\n\nNorthfield Energy\nDE89370400440532013000\nEUR12.50\n\n\n2025-03-1187';

const summaryPage = createA4Page(FOOTER, [
  { svgPath: 'M51 70a10 10 0 1 0 20 0a10 10 0 1 0-20 0', color: BRAND_COLOR },
  { text: 'Northfield Energy', x: 84, y: 79, fontSize: 26, isBold: true, color: BRAND_COLOR },
  ...createParagraph(140, RECIPIENT_ADDRESS),
  ...createParagraph(
    140,
    ['Date 04.03.2025', 'Invoice 2025-03-1187', 'Customer 40 221 907'],
    RIGHT_ALIGNED,
  ),
  createHeading('Electricity bill March', 242),
  ...createParagraph(277, [
    'Your usage for the period is listed below. Please transfer the total to',
    'the account shown, quoting the invoice number.',
  ]),
  ...createTable(352, [
    ['Usage, 21 kWh', '6,30 €'],
    ['Standing charge', '4,20 €'],
    ['VAT 19%', '2,00 €'],
    ['Total', '12,50 €'],
  ]),
  { ...BODY_STYLE, text: 'Pay by bank transfer', y: 540, isBold: true },
  { ...BODY_STYLE, text: 'Northfield Energy', y: 573 },
  { ...BODY_STYLE, text: 'IBAN DE89 3704 0044 0532 0130 00', y: 606 },
  { ...BODY_STYLE, text: 'Reference 2025-03-1187', y: 639 },
  { payload: EPC_PAYLOAD, x: 429, y: 528, side: 116 },
]);

const meterPage = createA4Page(FOOTER, [
  createHeading('Meter readings', 84),
  ...createParagraph(122, [
    'We read the meter in your garage remotely at the start and at the end',
    'of the billing period. You only pay for the difference.',
  ]),
  ...createTable(200, [
    ['Meter number', '1 NFE 0047 2210'],
    ['Previous reading', '4 182 kWh'],
    ['Current reading', '4 203 kWh'],
    ['Usage', '21 kWh'],
  ]),
  createHeading('Your last six months in kWh', 400),
  ...Object.entries({ Sep: 15, Oct: 19, Nov: 24, Dec: 31, Jan: 27, Feb: 21 }).flatMap(
    ([month, usage], index) => {
      const style = { ...BODY_STYLE, x: 80 + index * 87, alignment: 'center' } as const;
      const barTop = 650 - usage * 6;
      return [
        { svgPath: `M${style.x - 30} 650V${barTop}h60V650z`, color: BRAND_COLOR },
        { ...style, text: String(usage), y: barTop - 10 },
        { ...style, text: month, y: 674 },
      ];
    },
  ),
]);

const termsPage = createA4Page(FOOTER, [
  createHeading('Terms of supply', 84),
  ...createParagraph(122, [
    'Your tariff is Northfield Green Flex. It has no minimum term, and either',
    'side can end it in writing at the end of any month. We tell you about',
    'every change in price at least six weeks before it takes effect.',
  ]),
  createHeading('Where your power comes from', 240),
  ...createTable(282, [
    ['Wind', '58%'],
    ['Sun', '27%'],
    ['Water', '15%'],
    ['Renewable sources', '100%'],
  ]),
  createHeading('Moving home', 470),
  ...createParagraph(508, [
    'Send us your new address and a photo of the meter on the day that you',
    'hand over the keys. Your tariff moves with you.',
  ]),
  createHeading('Questions', 602),
  ...createParagraph(640, [
    'Write to service@northfield.example and quote your customer number.',
    'We are happy to check a reading that looks wrong to you.',
  ]),
]);

export const BILL_PAGES = [summaryPage, meterPage, termsPage];
