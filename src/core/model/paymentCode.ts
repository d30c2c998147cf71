/** The values of an EPC or Swiss QR code. A value is null when it is absent or was redacted. */
export interface PaymentCode {
  payee: string | null;
  iban: string | null;
  amount: number | null;
  currency: string;
  reference: string | null;
  message: string | null;
}
