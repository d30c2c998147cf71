import type { search as english } from '../en/search';

export const search: typeof english = {
  fieldLabel: 'Abgelegte Dokumente durchsuchen',
  placeholder: 'Titel, Eigenschaften und Text',
  searching: 'Suche läuft …',
  failed: 'Die Suche hat nicht geklappt',
  resultCount_one: '{{count}} Dokument',
  resultCount_other: '{{count}} Dokumente',
  intro: {
    title: 'Finde jedes Wort',
    message: 'Durchsuche Titel, Eigenschaften und Text von allem, was du abgelegt hast.',
  },
  noResults: {
    title: 'Nichts gefunden für „{{query}}“',
    message: 'Versuche es mit weniger Wörtern oder nur einem Wortteil.',
  },
};
