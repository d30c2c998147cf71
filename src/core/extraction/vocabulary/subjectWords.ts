export const SUBJECT_WORDS = {
  subjectLabel: [
    'subject, re, regarding, betreff, betrifft, betr, objet, concerne, betreft, onderwerp, asunto',
    'oggetto',
  ],
  salutation: [
    'dear, hello, to whom it may concern, sehr geehrte, sehr geehrter, guten tag, liebe, lieber',
    'hallo, madame monsieur, cher, chère, bonjour, geachte, beste, estimado, estimada, estimados',
    'muy señor, gentile, egregio, egregia',
  ],
  /** Words of field labels, such as "Invoice date" and "Bill to". */
  fieldLabel: [
    'date, total, amount, address, bill to, invoice to, due, period, datum, betrag, summe, montant',
    'adresse, bedrag, totaal, fecha, importe, data, totale, importo',
  ],
};

/** Kinds of documents. They also match the end of a compound, as in "Stromrechnung". */
export const DOCUMENT_KINDS = [
  'invoice bill receipt statement reminder notice contract agreement policy certificate quote',
  'quotation estimate confirmation renewal payslip prescription report',
  'rechnung gutschrift quittung beleg kassenbon mahnung erinnerung bescheid bescheinigung vertrag',
  'angebot bestätigung kündigung mitteilung auszug schein korrektur',
  'facture avoir devis reçu relevé avis contrat attestation rappel quittance',
  'factuur offerte herinnering aanmaning afrekening overeenkomst aanslag bevestiging',
  'factura recibo presupuesto contrato certificado aviso',
  'fattura ricevuta bolletta preventivo contratto sollecito avviso',
].flatMap((kinds) => kinds.split(' '));
