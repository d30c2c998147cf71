import type { ValueCandidate } from '../model/property';

export interface FieldCandidate<Value extends string | number> extends ValueCandidate {
  value: Value;
}

/** Each list is ranked, best first, and empty when nothing was found. */
interface FieldCandidates {
  title: FieldCandidate<string>[];
  /** `YYYY-MM-DD`, as is `dueDate`. */
  date: FieldCandidate<string>[];
  dueDate: FieldCandidate<string>[];
  /** The grand total: with tax, before prepayments. */
  totalAmount: FieldCandidate<number>[];
  /** ISO 4217 codes. */
  currency: FieldCandidate<string>[];
  companyName: FieldCandidate<string>[];
  invoiceNumber: FieldCandidate<string>[];
  /** Without spaces. */
  iban: FieldCandidate<string>[];
  paymentReference: FieldCandidate<string>[];
  subject: FieldCandidate<string>[];
}

export type FieldName = keyof FieldCandidates;

/** What the payment codes and the rules read from a document. */
export interface DocumentFields extends FieldCandidates {
  /** The rules' best company name, even where a payment code names the same or another payee. */
  printedCompanyName: string | null;
  /** The sender's tax and creditor numbers, as upper-case letters and digits. */
  senderIdentifiers: string[];
  /** The BCP 47 tag that the document was read with. */
  locale: string;
}

/** Keeps the first candidate of each value. */
export function removeDuplicateValues<Candidate extends { value: unknown }>(
  candidates: Candidate[],
): Candidate[] {
  const candidatesByValue = new Map<string, Candidate>();
  for (const candidate of candidates) {
    const key = JSON.stringify(candidate.value);
    if (!candidatesByValue.has(key)) candidatesByValue.set(key, candidate);
  }
  return [...candidatesByValue.values()];
}
