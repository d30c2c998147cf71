import type { PaymentCode } from '../model/paymentCode';
import type { RedactedDocument } from '../model/recognition';
import { removeDuplicateValues, type DocumentFields, type FieldCandidate } from './documentFields';
import { detectDateOrder } from './parsing/dateOrder';
import { findCompanyName } from './rules/findCompanyName';
import { findCurrency } from './rules/findCurrency';
import { findDates } from './rules/findDates';
import { findIban } from './rules/findIban';
import { findInvoiceNumber } from './rules/findInvoiceNumber';
import { findSenderIdentifiers } from './rules/findSenderIdentifiers';
import { findSubject } from './rules/findSubject';
import { findFirstLine, joinCompanyAndSubject } from './rules/findTitles';
import { findTotal } from './rules/findTotal';
import { labelAmounts } from './rules/labelAmounts';
import { buildOuterRows } from './text/documentRows';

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
  const amounts = labelAmounts(rows);
  const totalAmount = prependCodeValues((code) => code.amount, findTotal(amounts));
  const currencies = findCurrency(rows, amounts, { totalAmount: totalAmount[0]?.value, locale });
  const printedNames = findCompanyName(firstPageRows);
  const companyName = prependCodeValues((code) => code.payee, printedNames);
  const subject = findSubject(firstPageRows);
  const combinedTitle = joinCompanyAndSubject(companyName[0]?.value, subject[0]?.value);
  const titles = [...findFirstLine(document), ...subject.slice(0, 1)];
  if (combinedTitle) titles.push({ ...subject[0], value: combinedTitle });

  return {
    ...findDates(rows, detectDateOrder(rows, locale)),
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
