import type { home as english } from '../en/home';

export const home: typeof english = {
  filingInto: 'Ablage in',
  noDestination: 'Noch kein Ordner',
  showAs: { list: 'Als Liste anzeigen', grid: 'Als Raster anzeigen' },
  scan: 'Scannen',
  import: 'Import',
  markUpPhoto: 'Markieren',
  diagram: 'Diagramm',
  inProgress: 'In Arbeit',
  recent: 'Zuletzt',
  today: 'Heute',
  markedUpPhoto: 'Markiertes Foto',
  resume: 'Fortsetzen',
  sortBy: 'Sortieren nach',
  sortOrders: { savedAt: 'Ablagedatum', documentDate: 'Dokumentdatum', title: 'Titel' },
  status: {
    reading: 'Wird gelesen …',
    ready: 'Bereit zum Prüfen',
    saving: 'Wird gespeichert …',
    failed: 'Nicht gespeichert',
    pageFailed: 'Seiten prüfen',
    unfinished: 'Noch nicht fertig',
    filed: 'Abgelegt',
    missing: 'Fehlt',
  },
  discard: {
    title: '„{{title}}“ verwerfen?',
    message:
      'Es wurde nicht abgelegt und wird von diesem Gerät gelöscht. Das lässt sich nicht rückgängig machen.',
  },
  empty: {
    title: 'Noch keine Dokumente abgelegt',
    message:
      'Scanne einen Brief, eine Rechnung oder einen Beleg. Daraus wird ein durchsuchbares PDF mit Notiz.',
  },
  unreadableRecords_one:
    'Ein Eintrag konnte nicht geladen werden. Er ist noch gespeichert. Schließe die App und öffne sie erneut.',
  unreadableRecords_other:
    '{{count}} Einträge konnten nicht geladen werden. Sie sind noch gespeichert. Schließe die App und öffne sie erneut.',
};
