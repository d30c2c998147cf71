import { APPOINTMENT_PAGE } from './documents/appointment';
import { BILL_PAGES } from './documents/bill';
import { FLOWCHART_PAGE } from './documents/flowchart';
import { LETTER_PAGE } from './documents/letter';
import { RECEIPT_PAGE } from './documents/receipt';
import type { SamplePage } from './samplePage';

export const SAMPLE_IDS = ['bill', 'letter', 'receipt', 'flowchart', 'photo'] as const;
export type SampleId = (typeof SAMPLE_IDS)[number];

export const SAMPLE_PDF_NAME = 'bill.pdf';

interface Sample {
  title: string;
  description: string;
  pages: SamplePage[];
  /** True for a photo of the page on a table, in place of a flat scan. */
  isPhotographed?: boolean;
  /** What a language model might suggest. The title is printed on the first page. */
  suggestion: { title: string } & Record<string, string | string[]>;
}

export const SAMPLES: Record<SampleId, Sample> = {
  bill: {
    title: 'Electricity bill',
    description: 'Three pages with a payment code',
    pages: BILL_PAGES,
    suggestion: {
      title: 'Electricity bill March',
      date: '2025-03-04',
      payee: 'Northfield Energy',
      amount: '12.50',
      tags: ['bills', 'energy'],
    },
  },
  letter: {
    title: 'Letter',
    description: 'One page with a signature',
    pages: [LETTER_PAGE],
    suggestion: {
      title: 'Home insurance renewal',
      date: '2025-03-04',
      sender: 'Harbour Insurance',
    },
  },
  receipt: {
    title: 'Receipt',
    description: 'From a hardware shop',
    pages: [RECEIPT_PAGE],
    suggestion: {
      title: 'Corner Hardware',
      date: '2025-03-01',
      store: 'Corner Hardware',
      amount: '23.80',
    },
  },
  flowchart: {
    title: 'Flowchart',
    description: 'Drawn on a whiteboard',
    pages: [FLOWCHART_PAGE],
    suggestion: { title: 'Order received' },
  },
  photo: {
    title: 'Page on a table',
    description: 'A tilted photo with a shadow',
    pages: [APPOINTMENT_PAGE],
    isPhotographed: true,
    suggestion: { title: 'Appointment confirmation', date: '2025-02-18', sender: 'Linden Dental' },
  },
};

export function listSampleFileNames(sampleId: SampleId): string[] {
  return SAMPLES[sampleId].pages.map((_, pageIndex) => `${sampleId}-${pageIndex + 1}.jpg`);
}
