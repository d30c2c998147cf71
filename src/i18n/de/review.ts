import type { review as english } from '../en/review';

export const review: typeof english = {
  title: 'Prüfen',
  preparing: 'Wird vorbereitet …',
  failedToLoad: 'Dieser Scan lässt sich nicht öffnen',
  editPages: 'Seiten bearbeiten',
  summary: {
    searchable: 'Durchsuchbar',
    noText: 'Kein Text gefunden',
    notRead: 'Text nicht gelesen',
  },
  pageFailures: {
    failed: '{{pageCount}} Seiten ließen sich nicht verarbeiten. Prüfe sie vor dem Speichern.',
    textFailed:
      'Der Text von {{pageCount}} Seiten konnte nicht gelesen werden und wird nicht durchsuchbar sein.',
  },
  sentence: {
    scan: {
      vault:
        'Speichere <title> als PDF in <pdfDirectory> mit Notiz in <noteDirectory>, unter dem Namen <fileName>.',
      plain: 'Speichere <title> als PDF mit Notiz in <noteDirectory>, unter dem Namen <fileName>.',
    },
    markup: {
      vault:
        'Speichere <title> als Bild in <pdfDirectory> mit Notiz in <noteDirectory>, unter dem Namen <fileName>.',
      plain: 'Speichere <title> als Bild mit Notiz in <noteDirectory>, unter dem Namen <fileName>.',
    },
  },
  tokens: {
    title: 'Titel',
    pdfDirectory: 'Ordner für den Anhang',
    noteDirectory: 'Ordner für die Notiz',
    fileName: 'Dateiname',
  },
  noDestination: 'einem Ordner deiner Wahl',
  suggestions: 'Vorschläge',
  fileName: {
    empty: 'Gib einen Namen ein.',
    suffixed: 'Dieser Name ist vergeben. Gespeichert wird als „{{fileName}}“.',
    hint: 'Beide Dateien bekommen diesen Namen.',
    useSuggested: 'Vorgeschlagenen Namen verwenden',
  },
  template: {
    button: 'Vorlage: {{name}}',
    none: 'Keine Vorlage',
    noneHint: 'Titel und Datum, dazu Empfänger und Betrag, falls gefunden',
    title: 'Vorlage',
    search: 'Vorlagen durchsuchen',
    noProperties: 'Keine Eigenschaften',
    empty:
      'Es wurden keine Vorlagen gefunden. Unter „Ordner“ kannst du einen Vorlagenordner wählen.',
    noMatches: 'Keine Vorlage heißt so.',
    failed: 'Diese Vorlage ist nicht verwendbar',
    omittedScripts:
      'Diese Vorlage enthält Skripte. Sie werden nicht ausgeführt und fehlen in der Notiz.',
  },
  sources: {
    user: 'Geändert',
    qr: 'QR-Code',
    history: 'Wie zuletzt',
    model: 'Vorschlag',
    rules: 'Gelesen',
    template: 'Vorlage',
    notFound: 'Nicht gefunden',
  },
  sourceDescriptions: {
    user: 'Das hast du eingegeben',
    qr: 'Aus dem Zahlungscode gelesen',
    history: 'So hast du diesen Absender zuletzt abgelegt',
    model: 'Vom Sprachmodell auf diesem Gerät vorgeschlagen',
    rules: 'Von der Seite gelesen',
    template: 'Der Standardwert',
    notFound: 'Das wurde auf der Seite nicht gefunden. Du kannst es eingeben oder ohne speichern.',
  },
  showSource: 'Quelle von {{key}}: {{source}}',
  placeholders: {
    text: 'Eingeben',
    date: 'Datum wählen',
    datetime: 'Datum wählen',
    number: 'Zahl eingeben',
    tags: 'Tag hinzufügen',
    list: 'Eintrag hinzufügen',
  },
  invalid: {
    number: 'Gib eine Zahl ein, zum Beispiel 12,50.',
    date: 'Gib ein Datum ein, zum Beispiel 04.03.2025.',
    datetime: 'Gib Datum und Uhrzeit ein, zum Beispiel 04.03.2025 10:30.',
    tags: 'Ein Tag braucht mindestens einen Buchstaben.',
  },
  tagsHint: 'Trenne mehrere Tags mit Leerzeichen.',
  removeItem: '{{item}} entfernen',
  enterValue: 'Anderen Wert eingeben',
  addProperty: {
    action: 'Eigenschaft hinzufügen',
    label: 'Name der Eigenschaft',
    exists: 'Diese Eigenschaft gibt es schon.',
    remove: 'Eigenschaft entfernen',
  },
  preview: {
    action: 'Vorschau der Notiz',
    truncated: 'Der restliche Text fehlt in dieser Vorschau.',
  },
  progress: {
    reading_one: 'Der Text wird gelesen …',
    reading_other: 'Seite {{pageNumber}} von {{count}} wird gelesen …',
    assembling_one: 'Die Datei wird erstellt …',
    assembling_other: 'Seite {{pageNumber}} von {{count}} wird eingefügt …',
    writing: 'Wird abgelegt …',
  },
  notSaved: 'Nicht gespeichert',
  saved: { title: 'In {{name}} abgelegt', scanAnother: 'Neuer Scan' },
};
