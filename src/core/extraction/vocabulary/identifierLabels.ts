export const INVOICE_NUMBER_LABELS = {
  invoiceNumber: [
    'invoice number, invoice no, invoice nr, invoice num, invoice id, invoice ref, inv no',
    'invoice reference, credit note number, credit note no, rechnungsnummer, rechnungsnr',
    'rechnung nr, rechnung no, rechnung nummer, re nr, rg nr, rech nr, gutschrift nr',
    'gutschriftsnummer, gutschriftsnr, numéro de facture, numéro de la facture, numéro facture',
    'no de facture, no facture, facture no, facture n, facture nr, facture numéro, avoir no',
    'factuurnummer, factuurnr, factuur no, notanummer, número de factura, número factura',
    'no de factura, no factura, núm factura, factura no, factura número, factura núm',
    'numero fattura, numero di fattura, n fattura, no fattura, nr fattura, fattura n, fattura no',
    'fattura nr, fattura numero',
  ],
  documentNumber: [
    'receipt number, receipt no, bill number, bill no, document number, document no, doc no',
    'statement number, statement no, belegnummer, belegnr, bon nr, bonnummer, quittung nr',
    'quittungsnummer, dokumentnummer, ticket no, numero documento, documento n, ricevuta n',
  ],
  invoice: [
    'invoice, credit note, *rechnung, rechnungskorrektur, *gutschrift, facture, avoir, *factuur',
    'factura, fattura',
  ],
  /** Shows that a page without a heading is an invoice. */
  billTo: ['bill to, billed to'],
  number: ['number, no, nr, nummer, numéro, núm'],
};

export const SENDER_IDENTIFIER_LABELS = {
  identifier: [
    'vat, vat id, vat reg, vat registration, tax id, tax number, tax no, ein, abn, gst, gst id',
    'gst reg, gstin, creditor id, creditor identifier, ust id, ust idnr, ust ident, uid, mwst nr',
    'umsatzsteuer id, umsatzsteuer identifikationsnummer, steuernummer, steuer nr, st nr',
    'gläubiger id, gläubiger identifikationsnummer, tva, tva intracommunautaire, siret, siren, ics',
    'btw, btw id, btw nummer, kvk, kvk nummer, incassant id, cif, nif, partita iva, p iva',
  ],
  number: INVOICE_NUMBER_LABELS.number,
};

/** Words that mark a number or an account as the customer's. */
export const CUSTOMER_WORDS = {
  customer: [
    'your, customer, client, buyer, debited, direct debit, ihre, ihrem, ihr, deine, deinem, kunde',
    'kunden, käufer, abgebucht, buchen, lastschrift, eingezogen, votre, prélevé, prélèvement, uw',
    'klant, afgeschreven, su cuenta, cliente, domiciliación, vostro, addebito',
  ],
};
