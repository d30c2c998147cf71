import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { PaymentCode } from '../../model/paymentCode';
import { normalizeIban } from '../parsing/iban';
import { readPayloadEncoding } from './payloadEncoding';

const HEADER_BYTE_COUNT = 20;
const REPLACEMENT_CHARACTER = '\ufffd';

/** The checksum is not verified: a QR code has its own error correction. */
const IBAN_PATTERN = /^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/;
const EPC_AMOUNT_PATTERN = /^(?:([A-Z]{3})(\d{1,9}(?:[.,]\d{1,2})?)?)?$/;
const SWISS_AMOUNT_PATTERN = /^\d{0,9}(?:\.\d{1,2})?$/;

/** `lineNumber` starts at 1, as in both standards. An omitted line is "". */
type ReadLine = (lineNumber: number) => string;

function parseIban(text: string): string | null {
  const iban = normalizeIban(text);
  return IBAN_PATTERN.test(iban) ? iban : null;
}

function parseEpcCode(readLine: ReadLine): PaymentCode | null {
  const isHeaderValid =
    /^00[12]$/.test(readLine(2)) && /^[1-8]$/.test(readLine(3)) && /^(SCT|INST)$/.test(readLine(4));
  const iban = parseIban(readLine(7));
  const amountMatch = EPC_AMOUNT_PATTERN.exec(readLine(8));
  if (!isHeaderValid || !readLine(6) || !iban || !amountMatch) return null;
  const [, currency = 'EUR', amountText] = amountMatch;
  return {
    payee: readLine(6),
    iban,
    amount: amountText ? Number(amountText.replace(',', '.')) : null,
    currency,
    reference: readLine(10) || null,
    message: readLine(11) || null,
  };
}

function parseSwissCode(readLine: ReadLine): PaymentCode | null {
  const isFrameValid = /^02\d\d$/.test(readLine(2)) && readLine(31) === 'EPD';
  const isAmountValid = SWISS_AMOUNT_PATTERN.test(readLine(19)) && /^(CHF|EUR)$/.test(readLine(20));
  const iban = parseIban(readLine(4));
  if (!isFrameValid || !isAmountValid || !readLine(6) || !iban) return null;
  return {
    payee: readLine(6),
    iban,
    amount: readLine(19) ? Number(readLine(19)) : null,
    currency: readLine(20),
    reference: readLine(29) || null,
    message: readLine(30) || null,
  };
}

/** Parses an EPC code (GiroCode) or a Swiss QR-bill. Returns null for any other or invalid code. */
export function parsePaymentCode(bytes: number[]): PaymentCode | null {
  const encoding = readPayloadEncoding(String.fromCharCode(...bytes.slice(0, HEADER_BYTE_COUNT)));
  const payload = new TextDecoder(encoding).decode(Uint8Array.from(bytes));
  if (payload.includes(REPLACEMENT_CHARACTER)) return null;

  const lines = payload.split('\n');
  const readLine: ReadLine = (lineNumber) => (lines[lineNumber - 1] ?? '').trim();
  if (readLine(1) === 'BCD') return parseEpcCode(readLine);
  if (readLine(1) === 'SPC') return parseSwissCode(readLine);
  return null;
}
