/** The words of template keys. Each role but the last two is a FieldName. */
export const PROPERTY_KEYS = {
  title: ['title, note title, titel, notiztitel, titre, título, titolo'],
  subject: ['subject, betreff, objet, onderwerp, betreft, asunto, oggetto'],
  date: [
    'date, dated, issued, issue date, date of issue, purchased, letter date, day',
    'datum, rechnungsdatum, belegdatum, dokumentdatum, dokumentendatum, briefdatum, kaufdatum',
    "ausstellungsdatum, ausgestellt, date d'émission, date d'achat, factuurdatum, aankoopdatum",
    'fecha, fecha de emisión, data, data di emissione',
  ],
  dueDate: [
    'due, due date, date due, due by, deadline, pay by, payable by, payment due, payment due date',
    'payment deadline, fällig, fällig bis, fälligkeit, fälligkeitsdatum, zahlbar bis, zahlungsziel',
    "frist, zahlungsfrist, échéance, date d'échéance, date échéance, date limite, vervaldatum",
    'vervaldag, vencimiento, fecha de vencimiento, fecha vencimiento, fecha límite',
    'scadenza, data di scadenza, data scadenza',
  ],
  totalAmount: [
    'amount, total, grand total, sum, price, cost, costs, gross, amount due, total due',
    'balance due, amount paid, total paid, spent, betrag, summe, gesamt, gesamtbetrag, gesamtsumme',
    'endbetrag, rechnungsbetrag, rechnungssumme, zahlbetrag, brutto, bruttobetrag, preis',
    'kaufpreis, kosten, gesamtpreis, montant, ttc, somme, prix, coût, bedrag, totaal, totaalbedrag',
    'factuurbedrag, prijs, importe, monto, precio, coste, importo, totale, prezzo, costo',
  ],
  currency: [
    'currency, currency code, währung, devise, monnaie, valuta, munteenheid, moneda, divisa',
  ],
  companyName: [
    'payee, vendor, company, sender, from, merchant, store, shop, supplier, seller, issuer, biller',
    'correspondent, provider, creditor, organization, organisation, business, retailer, paid to',
    'issued by, firma, firmenname, absender, von, händler, lieferant, verkäufer, anbieter',
    'geschäft, unternehmen, zahlungsempfänger, rechnungssteller, aussteller, korrespondent',
    'kreditor, laden, fournisseur, expéditeur, émetteur, société, entreprise, vendeur',
    'bénéficiaire, magasin, leverancier, afzender, bedrijf, winkel, verkoper, begunstigde',
    'proveedor, remitente, empresa, emisor, vendedor, comercio, tienda, beneficiario, fornitore',
    'mittente, azienda, ditta, negozio, venditore',
  ],
  invoiceNumber: [
    'invoice number, invoice no, invoice nr, invoice num, invoice id, bill number, bill no',
    'receipt number, receipt no, receipt id, document number, document no, rechnungsnummer',
    'rechnungsnr, rechnung nr, re nr, belegnummer, belegnr, numéro de facture, numéro facture',
    'no facture, factuurnummer, factuurnr, número de factura, número factura, numero fattura',
    'numero di fattura',
  ],
  iban: ['iban, bank account, bankverbindung, rekeningnummer'],
  paymentReference: [
    'reference, ref, reference number, payment reference, verwendungszweck, referenz',
    'zahlungsreferenz, referenznummer, kenmerk, betalingskenmerk, referencia, riferimento, causale',
  ],
  /** Words that leave the meaning of a key unchanged: `invoice_date` is `date`. */
  qualifier: [
    'invoice, bill, receipt, document, doc, purchase, transaction, expense, name, of, on, in, at',
    'rechnung, beleg, dokument, am, facture, nom, de, du, la, factuur, naam, factura, nombre, del',
    'documento, fattura, nome, di, eur, usd, gbp, chf',
  ],
  /** Keys whose value describes one document only, and is not reused for the sender's next. */
  documentSpecific: [
    'status, state, paid, summary, description, note, notes, comment, comments, alias, aliases',
    'item, items, period, month, year, number, no, nr, id, bezahlt, zusammenfassung, beschreibung',
    'notiz, notizen, kommentar, bemerkung, artikel, zeitraum, monat, jahr, nummer, statut, résumé',
    'période, mois, omschrijving, samenvatting, maand, estado, resumen, descripción, notas, mes',
    'stato, descrizione, periodo, mese',
  ],
};
