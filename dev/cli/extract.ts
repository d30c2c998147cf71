import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { extractFields } from '../../src/core/extraction/extractFields';
import type { Recognition } from '../../src/core/model/recognition';
import { redactDocument } from '../../src/core/redaction/redactDocument';
import { parseRecognitionPages } from './recognitionInput';

const OUTPUT_FIELD_NAMES = [
  'title',
  'date',
  'dueDate',
  'totalAmount',
  'currency',
  'companyName',
  'invoiceNumber',
  'iban',
] as const;

export type ExtractedValues = Record<string, string | number | null>;

const recordSchema = z.object({
  id: z.union([z.string(), z.number()]),
  locale: z.string(),
  pages: z.unknown(),
});

/** The best value of each field, or null. */
export function extractValues(pages: Recognition[], locale: string): ExtractedValues {
  const document = redactDocument(
    pages.map((recognition) => ({ recognition, redactionRects: [] })),
  );
  const fields = extractFields(document, { locale });
  return Object.fromEntries(
    OUTPUT_FIELD_NAMES.map((name) => [name, fields[name][0]?.value ?? null]),
  );
}

function extractRecord(line: string, lineNumber: number): ExtractedValues {
  try {
    const { id, locale, pages } = recordSchema.parse(JSON.parse(line));
    return { id, ...extractValues(parseRecognitionPages(pages), locale) };
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new Error(`Line ${lineNumber} is not a valid record: ${reason}`, { cause: error });
  }
}

/** Reads one record a line from stdin, and prints the values of each as one line. */
export async function runExtract(commandArguments: string[]): Promise<void> {
  parseArgs({ args: commandArguments, options: {} });
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber++;
    // Trimming also removes a byte order mark.
    if (line.trim() !== '') console.log(JSON.stringify(extractRecord(line.trim(), lineNumber)));
  }
}
