export const AMOUNT_LABELS = {
  grandTotal: [
    'grand total, invoice total, total invoice, invoice amount, gross total, total gross',
    'final total, order total, bill total, rounded total, total rounded, total after rounding',
    'total current charges, total new charges, total charged',
    'gesamtbetrag, rechnungsbetrag, rechnungssumme, gesamtsumme, endbetrag, endsumme, bruttobetrag',
    'bruttosumme, summe brutto, gesamt brutto, rechnungsendbetrag, rechnungstotal',
    'total ttc, montant ttc, total général, total facture, factuurbedrag, factuurtotaal',
    'totaalbedrag, eindtotaal, importe total, total factura, total de la factura',
    'totale fattura, totale documento, totale complessivo, importo totale, totale bolletta',
  ],
  /** What remains after prepayments. Without any, it is the grand total. */
  payable: [
    'amount due, total due, balance due, payable, to pay, to be paid, please pay, payment due',
    'zu zahlen, zu zahlender, zahlbetrag, zahlungsbetrag, fälliger betrag, restbetrag',
    'offener betrag, überweisungsbetrag, nachzahlung, à payer, net à payer, à régler, montant dû',
    'solde dû, te betalen, te voldoen, a pagar, da pagare, netto a pagare, importo dovuto',
  ],
  total: ['total, totl, ttl, summe, gesamt, gesamtpreis, insgesamt, totaal, totale'],
  amount: [
    'amount, amt, due, balance, sum, gross, betrag, brutto, in höhe von, *beitrag',
    'montant, somme, bedrag, importe, importo',
  ],
  subtotal: [
    'subtotal, net amount, taxable, untaxed, zwischensumme, zwischentotal, netto, nettobetrag',
    'nettosumme, gesamtnetto, warenwert, positionssumme, übertrag, sous total, ht, hors taxe',
    'hors taxes, htva, subtotaal, base imponible, imponibile, subtotale',
  ],
  tax: [
    'tax, taxes, vat, gst, hst, pst, qst, sst, mwst, ust, *steuer, *steuerbetrag',
    'steuern, tva, taxe, btw, iva, igic, impuestos, imposta',
  ],
  including: [
    'incl, inc, including, inclusive, with, after, inkl, inklusive, einschließlich, einschl, mit',
    'inclus, incluse, comprise, comprises, inclusief, incluido, incluidos, con, inclusa, compresa',
  ],
  excluding: [
    'excl, ex, excluding, exclude, excluded, exclusive, before, without, exkl, exklusive, ohne',
    'zzgl, vor, hors, exclusief, zonder, sin, esclusa, senza',
  ],
  /** "Total includes VAT of 1.90" states the tax. */
  contained: [
    'includes, included in, of which, enthält, enthalten, enthaltene, davon, darin, dont, waarvan',
    'di cui',
  ],
  surcharge: [
    'tip, gratuity, service charge, surcharge, shipping, delivery, freight, postage, handling',
    'trinkgeld, versand, versandkosten, porto, zuschlag, zuschläge, pourboire, frais de port',
    'livraison, fooi, verzendkosten, propina, envío, mancia, spedizione',
  ],
  discount: [
    'discount, discounts, disc, saving, savings, saved, coupon, promotion, *rabatt, nachlass',
    'abschläge, ersparnis, gespart, remise, remises, réduction, korting',
    'voordeel, descuento, ahorro, sconto',
  ],
  rounding: [
    'rounding, round, rnd, adj, adjustment, rundung, arrondi, afronding, redondeo, arrotondamento',
  ],
  prepayment: [
    'deposit, prepaid, prepayment, advance, down payment, already paid, payments, payment received',
    'credits, gift card, voucher, anzahlung, anzahlungen, vorauszahlung, vorauszahlungen, abschlag',
    'abschlagszahlungen, bereits bezahlt, bereits gezahlt, gutschein, acompte, acomptes, déjà payé',
    'déjà réglé, aanbetaling, reeds betaald, voorschot, anticipo, a cuenta, acconto',
  ],
  /** The money that the customer handed over, which can exceed the total. */
  tendered: [
    'cash, tender, tendered, tend, paid, payment, received, bar, bargeld, barzahlung, gegeben, geg',
    'bezahlt, gezahlt, erhalten, espèces, reçu, payé, contant, kontant, betaald, efectivo',
    'entregado, pagado, contanti, contante, pagato',
  ],
  /** A payment of the exact amount. */
  payment: [
    'amount paid, total paid, you paid, gezahlter betrag, montant payé, importe pagado',
    'card, credit, debit, visa, mastercard, master, amex, maestro, karte, kartenzahlung, ec',
    'ec cash, girocard, kreditkarte, carte, cb, pin, pinnen, tarjeta, carta, bancomat',
    'pagamento elettronico',
  ],
  change: [
    'change, change due, rückgeld, wechselgeld, zurück, rendu, monnaie, wisselgeld, terug, cambio',
    'resto',
  ],
  /** Numbers that are not this document's charge, or apply only on a condition. */
  unrelated: [
    'early payment, skonto, skontobetrag, escompte, betalingskorting, pronto pago',
    'qty, quantity, count, points, weight, hours, previous, last, minimum, limit, suggested, unit',
    'year to date, late, menge, anzahl, punkte, gewicht, stunden, verbrauch, vorjahr, einzelpreis',
    'quantité, poids, unitaire, aantal, cantidad, quantità',
  ],
  filler: [
    'sales, sale, of, the, is, your, in, for, by, on, net, nett, now, der, den, von, beträgt',
    'gesetzl, de, du, la, est, van, het, es, el, di',
  ],
};
