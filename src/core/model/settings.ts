import { z } from 'zod';
import { pageModeSchema } from './page';

export const PAPER_SIZES = ['auto', 'a4', 'letter', 'legal', 'a5'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const FILING_SORT_ORDERS = ['savedAt', 'documentDate', 'title'] as const;

export const settingsSchema = z.object({
  activeDestinationId: z.string().nullable(),
  defaultMode: pageModeSchema,
  paperSize: z.enum(PAPER_SIZES),
  fileNamePattern: z.string(),
  /** BCP 47 tags. Empty lets the recognizer detect the language. */
  textLanguages: z.array(z.string()),
  isLanguageModelEnabled: z.boolean(),
  appearance: z.enum(APPEARANCES),
  homeLayout: z.enum(['list', 'grid']),
  filingSortOrder: z.enum(FILING_SORT_ORDERS),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  activeDestinationId: null,
  defaultMode: 'document',
  paperSize: 'auto',
  fileNamePattern: '{date:YYYY-MM-DD} {title}',
  textLanguages: [],
  isLanguageModelEnabled: true,
  appearance: 'system',
  homeLayout: 'list',
  filingSortOrder: 'savedAt',
};
