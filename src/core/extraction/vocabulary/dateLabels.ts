export const DATE_LABELS = {
  issueDate: [
    'invoice date, inv date, date of invoice, bill date, billing date, statement date, issue date',
    'date of issue, date issued, issued, issued on, receipt date, document date, doc date',
    'transaction date, purchase date, date of purchase, sale date, notice date, tax point',
    'rechnungsdatum, re datum, belegdatum, ausstellungsdatum, ausgestellt am, briefdatum',
    'kaufdatum, bescheiddatum, gutschriftsdatum, abrechnungsdatum, erstellt am, dokumentdatum',
    "date de facture, date de la facture, date facture, date de facturation, date d'émission",
    'émise le, émis le, factuurdatum, dagtekening, notadatum, datum factuur, fecha de factura',
    'fecha de la factura, fecha factura, fecha de emisión, fecha emisión, fecha de expedición',
    'data fattura, data della fattura, data documento, data di emissione, data emissione',
    'emessa il',
  ],
  date: ['date, datum, fecha, data, date time, date and time, datum uhrzeit, datum zeit'],
  dueDate: [
    'due, due date, date due, due on, due by, payment due, pay by, payable by, pay before',
    'fällig, fällig am, fällig bis, fällig zum, fälligkeit, fälligkeitsdatum, zahlbar bis',
    'zahlungsziel, zahlungsfrist, zahlungstermin, zu zahlen bis, fälligkeitstag',
    'abbuchung, abgebucht, eingezogen, debited, collected on, prélevé, prélèvement, afgeschreven',
    "échéance, date d'échéance, date échéance, date limite, à payer avant, à régler avant",
    'date limite de paiement, date limite de règlement, date de règlement',
    'vervaldatum, vervaldag, uiterste betaaldatum, betalen voor',
    'vencimiento, fecha de vencimiento, fecha vencimiento, fecha límite, fecha límite de pago',
    'vence, fecha de cargo, scadenza, data di scadenza, data scadenza, pagare entro',
  ],
  otherDate: [
    'order, ordered, delivery, delivered, ship, shipped, shipping, service, period, birth, born',
    'dob, start, end, expiry, expires, expiration, exp, valid, arrival, departure, check in',
    'check out, previous, last, next, reading, effective, renewal, your letter, since, return',
    'returns, bestelldatum, bestellung, auftragsdatum, auftrag, lieferdatum, lieferung',
    'lieferschein, liefertermin, leistungsdatum, *zeitraum, geburtsdatum, geboren, geb, gültig',
    '*beginn, ablauf, anreise, abreise, ihr schreiben, ihre nachricht, ihrem schreiben, ihr antrag',
    'commande, livraison, période, naissance, né le, née le, valable, votre courrier, besteldatum',
    'orderdatum, leverdatum, geboortedatum, geldig, uw brief, pedido, entrega, periodo, nacimiento',
    'válido, ordine, consegna, nascita, nato, nata',
  ],
  /** Labels of numbers that only look like a date. */
  code: ['sort code, tel, phone, fax, telefon, version'],
  /** "Invoice 42 of 4 March 2025" is a `document` and a `datePreposition`. */
  document: [
    'invoice, receipt, statement, credit note, *rechnung, *gutschrift, quittung, *beleg, *bescheid',
    'rechnungskorrektur, facture, avoir, *factuur, factura, fattura, ricevuta, nr, no',
  ],
  datePreposition: ['dated, of, vom, du, en date du, van, d.d., de fecha, del'],
  /** "Please transfer it by 18 March 2025" is a `payment` and a `deadline`. */
  payment: [
    'pay, payment, payable, transfer, remit, zahlen, zahlbar, zahlung, überweisen, überweise',
    'begleichen, zahlungsbedingungen, ohne abzug, payer, régler, paiement, règlement',
    'betalen, betaal, betaling, over te maken, voldoen, pagar, pague, pago, abonar, pagare',
    'pagamento, versare',
  ],
  deadline: [
    'by, before, until, no later than, bis, bis zum, spätestens, spätestens am, spätestens zum',
    "avant, avant le, au plus tard le, jusqu'au, voor, uiterlijk, uiterlijk op, antes del",
    'hasta el, entro, entro il',
  ],
  /** An earlier deadline that earns a discount is not the due date. */
  discount: ['discount, skonto, escompte, betalingskorting, descuento, sconto'],
  filler: [
    'the, on, is, am, den, der, zum, le, au, op, el, il, monday, tuesday, wednesday, thursday',
    'friday, saturday, sunday, mon, tue, wed, thu, fri, sat, sun, montag, dienstag, mittwoch',
    'donnerstag, freitag, samstag, sonntag',
  ],
};
