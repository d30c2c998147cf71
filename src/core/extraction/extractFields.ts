import type { PaymentCode } from '../model/paymentCode';
import type { RedactedDocument } from '../model/recognition';
import { removeDuplicateValues, type DocumentFields, type FieldCandidate } from './documentFields';
import { detectDateOrder } from './parsing/dateOrder';
import { containsAmount } from './parsing/matchAmounts';
import { containsDate } from './parsing/matchDates';
import { findCompanyName } from './rules/findCompanyName';
import { findCurrency } from './rules/findCurrency';
import { findDates } from './rules/findDates';
import { findIban } from './rules/findIban';
import { findInvoiceNumber } from './rules/findInvoiceNumber';
import { findSenderIdentifiers } from './rules/findSenderIdentifiers';
import { findSubject } from './rules/findSubject';
import { findFirstLine, joinCompanyAndSubject } from './rules/findTitles';
import { findTotal, hasLabelledTotal } from './rules/findTotal';
import { labelAmounts, type LabelledAmount } from './rules/labelAmounts';
import { buildInnerRows, buildOuterRows } from './text/documentRows';
import type { TextRow } from './text/textRows';

function readDates(
  document: RedactedDocument,
  outerRows: TextRow[],
  locale: string,
): Pick<DocumentFields, 'date' | 'dueDate'> {
  const outerDates = findDates(outerRows, detectDateOrder(outerRows, locale));
  if (outerDates.date.length > 0) return outerDates;
  const innerRows = buildInnerRows(document, containsDate);
  return findDates(innerRows, detectDateOrder(innerRows, locale));
}

function readAmounts(document: RedactedDocument, outerRows: TextRow[]): LabelledAmount[] {
  const outerAmounts = labelAmounts(outerRows);
  if (hasLabelledTotal(outerAmounts)) return outerAmounts;
  return outerAmounts.concat(labelAmounts(buildInnerRows(document, containsAmount)));
}

/** Reads every field from the payment codes and, ranked below them, from the text. */
export function extractFields(
  document: RedactedDocument,
  { locale }: { locale: string },
): DocumentFields {
  function prependCodeValues<Value extends string | number>(
    readValue: (paymentCode: PaymentCode) => Value | null,
    ruleCandidates: FieldCandidate<Value>[],
  ): FieldCandidate<Value>[] {
    const codeCandidates = document.paymentCodes.flatMap(({ paymentCode, region }) => {
      const value = readValue(paymentCode);
      return value === null ? [] : { value, source: 'qr' as const, region };
    });
    return removeDuplicateValues([...codeCandidates, ...ruleCandidates]);
  }

  const rows = buildOuterRows(document);
  const firstPageRows = rows.filter(({ pageIndex }) => pageIndex === rows[0].pageIndex);
  const amounts = readAmounts(document, rows);
  const totalAmount = prependCodeValues((code) => code.amount, findTotal(amounts));
  const currencies = findCurrency(rows, amounts, { totalAmount: totalAmount[0]?.value, locale });
  const printedNames = findCompanyName(firstPageRows, totalAmount.length > 0);
  const companyName = prependCodeValues((code) => code.payee, printedNames);
  const subject = findSubject(firstPageRows);
  const combinedTitle = joinCompanyAndSubject(companyName[0]?.value, subject[0]?.value);
  const titles = [...findFirstLine(document), ...subject.slice(0, 1)];
  if (combinedTitle) titles.push({ ...subject[0], value: combinedTitle });

  return {
    ...readDates(document, rows, locale),
    title: removeDuplicateValues(titles),
    subject,
    totalAmount,
    currency: prependCodeValues((code) => code.currency, currencies),
    companyName,
    invoiceNumber: findInvoiceNumber(rows),
    iban: prependCodeValues((code) => code.iban, findIban(rows)),
    paymentReference: prependCodeValues((code) => code.reference ?? code.message, []),
    printedCompanyName: printedNames[0]?.value ?? null,
    senderIdentifiers: findSenderIdentifiers(rows),
    locale,
  };
}
