export const COMPANY_WORDS = {
  legalForm: [
    'ltd, limited, llc, llp, inc, incorporated, corp, corporation, co, company, plc, pty, pte, pvt',
    'sdn, bhd, berhad, s/b, plt, gmbh, ggmbh, mbh, ag, kg, kgaa, ohg, gbr, ug, haftungsbeschränkt',
    'e.k., e.v., eg, se, vvag, partg, sa, sas, sasu, sarl, eurl, snc, sprl, scop, bv, nv, vof',
    'bvba, sl, slu, sau, srl, srls, spa, aps, oy',
  ],
  /** Words that occur in the names of businesses and authorities. */
  trade: [
    'restaurant, cafe, coffee, bakery, bistro, grill, diner, kitchen, bar, pizzeria, hotel, market',
    'supermarket, mart, store, stores, shop, pharmacy, hardware, stationery, trading, enterprise',
    'enterprises, industries, holdings, marketing, supplies, consulting, systems, international',
    'services, solutions, group, partners, associates, studio, energy, electric',
    'utilities, insurance, clinic, dental, hospital, university, council, department, motors',
    '*werke, *apotheke, *bäckerei, metzgerei, *markt, gasthaus, gasthof, *praxis, *gesellschaft',
    '*kanzlei, *verein, versicherung, versicherungen, krankenkasse, finanzamt, stadt',
    'gemeinde, hausverwaltung, autohaus, buchhandlung, boulangerie, pharmacie, cabinet, atelier',
    'mairie, assurances, mutuelle, gemeente, apotheek, bakkerij, stichting, farmacia, restaurante',
    'ayuntamiento, seguros, supermercado, ristorante, trattoria, comune, assicurazioni',
  ],
  senderLabel: [
    'billed by, billed from, invoice from, prepared by, sender, issuer, service provider',
    'from, bill from, seller, sold by, vendor, supplier, issued by, payable to, remit to, pay to',
    'make checks payable to, make all checks payable to, account name, beneficiary, verkäufer',
    'lieferant, absender, rechnungssteller, rechnungsersteller, zahlungsempfänger, vendeur',
    'fournisseur, émetteur, bénéficiaire, leverancier, afzender, verkoper, t.n.v., emisor',
    'proveedor, vendedor, fornitore, mittente, cedente',
  ],
  recipientLabel: [
    'issued to, invoiced to, shipped to, prepared for, invoice for, attention, patient, tenant',
    'to, bill to, billed to, invoice to, sold to, ship to, deliver to, billing address, customer',
    'shipping address, delivery address, client, buyer, recipient, attn, mr, mrs, ms, an, käufer',
    'kunde, empfänger, rechnungsempfänger, leistungsempfänger, warenempfänger, rechnungsadresse',
    'rechnungsanschrift, lieferadresse, lieferanschrift, herr, herrn, frau, familie, acheteur',
    'destinataire, facturé à, adresse de facturation, adresse de livraison, monsieur, madame, mme',
    'aan, klant, factuuradres, afleveradres, t.a.v., dhr, de heer, mevrouw, mevr, cliente',
    'facturar a, sr, sra, destinatario, spett.le, spettabile, sig, sig.ra, cessionario',
  ],
  /** These can accompany the two labels above, as in "Seller details". */
  labelFiller: ['information, info, details, address, adresse, anschrift, adresse du, datos del'],
  nameLabel: [
    'name, company name, firma, firmenname, nom, raison sociale, naam, nombre, razón social',
  ],
  /** The name follows these on the same line. */
  namePrefix: [
    'welcome to, thank you for shopping at, thank you for visiting, thank you for choosing',
    'owned by, operated by, managed by, willkommen bei, herzlich willkommen bei, ihre, ihr',
    'bienvenue chez, welkom bij',
  ],
  greeting: [
    'welcome, thank you, thanks, please, willkommen, vielen dank, danke, bitte, bienvenue, merci',
    'welkom, bedankt, bienvenido, gracias, benvenuti, grazie',
  ],
  closing: [
    'sincerely, yours sincerely, yours faithfully, regards, freundlichen grüßen, freundliche grüße',
    'viele grüße, cordialement, salutations, vriendelijke groet, vriendelijke groeten, hoogachtend',
    'atentamente, cordiali saluti, distinti saluti',
  ],
  /** A bank is usually named for its account, not as the sender. */
  bank: ['*bank, *sparkasse, banque, banco, banca'],
  street: [
    'street, st, road, rd, avenue, ave, lane, drive, boulevard, blvd, suite, floor, po box, jalan',
    'jln, *straße, *str, *weg, *platz, *allee, *gasse, postfach, rue, chemin, *straat, *laan',
    'postbus, calle, avenida, plaza, via, viale, piazza, corso',
  ],
  contact: ['tel, telephone, phone, ph, fax, telefon, telefoon, teléfono, email, www, http, https'],
  /** Headings and field labels, which are no names. */
  heading: [
    'invoice, tax invoice, receipt, bill, statement, credit note, quote, order, copy, original',
    'duplicate, page, date, total, subtotal, amount, description, cashier, subject, dear, rechnung',
    'gutschrift, quittung, kassenbon, kassenzettel, beleg, kundenbeleg, mahnung, angebot, kopie',
    'seite, datum, summe, gesamt, betrag, betreff, rechnungsnummer, rechnungsdatum, kundennummer',
    'sehr geehrte, sehr geehrter, facture, avoir, devis, ticket, objet, factuur, kassabon, pagina',
    'letter, memo, notes, minutes, protokoll, iban, bic, bankverbindung, cash sale, gst, vat',
    'reg no, number, nummer, numéro, totaal, factura, recibo, fecha, fattura, ricevuta, scontrino',
    'documento commerciale, totale, paid, unpaid, overdue, draft, bezahlt, entwurf',
  ],
};
