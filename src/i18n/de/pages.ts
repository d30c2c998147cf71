import type { pages as english } from '../en/pages';

export const pages: typeof english = {
  title: 'Seiten',
  approximateSize: 'etwa {{size}}',
  reorderHint: 'Halte und ziehe eine Seite, um sie zu verschieben.',
  viewHint: 'Tippe zum Vergrößern auf die gewählte Seite.',
  saving: 'Dieses Dokument wird gespeichert …',
  empty: {
    title: 'Keine Seiten mehr',
    message:
      'Füge Seiten hinzu, um weiterzumachen. Wenn du zurückgehst, wird das leere Dokument entfernt.',
  },
  status: {
    waiting: 'Wartet',
    reading: 'Lesen …',
    noText: 'Kein Text',
    blank: 'Leer',
    textFailed: 'Unlesbar',
    failed: 'Fehler',
  },
  blankNotice: 'Seite {{pageNumber}} scheint leer zu sein. Du kannst sie behalten oder löschen.',
  move: {
    earlier: 'Nach vorn verschieben',
    later: 'Nach hinten verschieben',
    first: 'An den Anfang verschieben',
    last: 'Ans Ende verschieben',
    result: 'Jetzt Seite {{pageNumber}} von {{pageCount}}',
  },
  tools: { rotate: 'Drehen', crop: 'Zuschnitt', redact: 'Schwärzen', rescan: 'Ersetzen' },
  deleted: 'Seite {{pageNumber}} gelöscht',
  mode: {
    changed: 'Seite {{pageNumber}}: {{mode}}',
    applyToAll: 'Für alle',
    useForAll: 'Modus „{{mode}}“ für alle Seiten',
  },
  rescan: {
    title: 'Seite {{pageNumber}} neu scannen?',
    message:
      'Ihre Schwärzungen gehen verloren. Der neue Scan zeigt alles, bis du ihn wieder schwärzt.',
    confirm: 'Ohne Schwärzungen neu scannen',
  },
  add: {
    title: 'Seiten hinzufügen',
    cameraHint: 'Weitere Blätter scannen',
    limitReached: 'Ein Dokument kann bis zu {{pageCount}} Seiten haben',
  },
  split: {
    title: 'Hier trennen',
    hint: 'Mit Seite {{pageNumber}} beginnt ein neues Dokument',
    firstPageHint: 'Wähle zuerst die Seite, mit der das nächste Dokument beginnt',
    result_one: '{{count}} Seite ist jetzt ein neues Dokument unter „Start“',
    result_other: '{{count}} Seiten sind jetzt ein neues Dokument unter „Start“',
  },
  discard: {
    action: 'Dokument verwerfen',
    title: 'Dieses Dokument verwerfen?',
  },
  viewer: {
    open: 'Seite und Text ansehen',
    contentLabel: 'Ansicht',
    page: 'Seite',
    text: 'Text',
    reading: 'Der Text wird gelesen …',
    noText: {
      title: 'Kein Text gefunden',
      message:
        'Falls die Seite Text enthält, drehe sie richtig herum oder scanne sie bei besserem Licht neu.',
    },
    blankTitle: 'Nichts auf dieser Seite',
    failedTitle: 'Lesen fehlgeschlagen',
  },
  crop: {
    hint: 'Ziehe die Punkte auf die Ecken der Seite',
    reset: 'Zurücksetzen',
    wholeImage: 'Ganzes Bild',
    corners: {
      topLeft: 'Ecke oben links',
      topRight: 'Ecke oben rechts',
      bottomRight: 'Ecke unten rechts',
      bottomLeft: 'Ecke unten links',
    },
    cornerPosition: '{{corner}}, {{x}} % von links, {{y}} % von oben',
    move: { left: 'Nach links', right: 'Nach rechts', up: 'Nach oben', down: 'Nach unten' },
  },
};
