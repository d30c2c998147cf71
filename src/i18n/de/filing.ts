import type { filing as english } from '../en/filing';

export const filing: typeof english = {
  sharePdf: 'PDF teilen',
  openNote: 'Notiz öffnen',
  remove: 'Aus der Liste entfernen',
  removeHint: 'Die Dateien bleiben in deinem Ordner',
  removed: 'Aus der Liste entfernt',
  missing: 'Verschoben oder gelöscht',
  properties: 'Eigenschaften',
  propertyCount_one: '{{count}} Eigenschaft',
  propertyCount_other: '{{count}} Eigenschaften',
  savedIn: 'Gespeichert in {{name}}',
  location: 'Speicherort',
  showMore: 'Mehr anzeigen',
};
