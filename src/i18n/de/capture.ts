import type { capture as english } from '../en/capture';

export const capture: typeof english = {
  titles: {
    newDraft: 'Scannen',
    addPages: 'Seiten hinzufügen',
    rescan: 'Seite {{pageNumber}} neu scannen',
  },
  scan: 'Scannen',
  import: 'Importieren',
  importInstead: 'Stattdessen importieren',
  ready: 'Bereit zum Scannen',
  modeDescriptions: {
    document: 'Saubere weiße Seiten. Stempel, Unterschriften und Bilder bleiben farbig.',
    bw: 'Der schärfste Text in der kleinsten Datei. Ideal für Briefe und Belege.',
    photo: 'Fotos bleiben, wie sie sind',
  },
  framingHint: 'Nimm die ganze Seite auf',
  scanFailed: {
    title: 'Der Scan hat nicht geklappt',
    message:
      'Der Scanner wurde unerwartet beendet. Versuche es noch einmal oder importiere vorhandene Seiten.',
  },
  camera: {
    takePhoto: 'Foto aufnehmen',
    turnTorchOn: 'Licht einschalten',
    turnTorchOff: 'Licht ausschalten',
    settingsUnavailable: 'Öffne die Einstellungen deines Geräts und erlaube Scan Notes die Kamera.',
    denied: {
      title: 'Die Kamera ist ausgeschaltet',
      scanMessage:
        'Erlaube den Kamerazugriff in den Einstellungen oder importiere Seiten, die du schon hast.',
      photoMessage:
        'Erlaube den Kamerazugriff in den Einstellungen oder wähle ein Foto, das du schon hast.',
    },
    failed: {
      title: 'Die Kamera startet nicht',
      message: 'Vielleicht nutzt sie gerade eine andere App.',
    },
  },
  photoSource: {
    title: 'Foto hinzufügen',
    camera: 'Kamera',
    cameraHint: 'Ein neues Foto aufnehmen',
    libraryHint: 'Ein vorhandenes Foto verwenden',
    takePhoto: 'Foto aufnehmen',
    choosePhoto: 'Foto auswählen',
  },
  sources: {
    library: 'Fotomediathek',
    libraryHint: 'In der gewählten Reihenfolge',
    files: 'Dateien',
    filesHint: 'PDFs und Bilder',
  },
  grouping: {
    title: 'Ein Dokument oder mehrere?',
    subtitle: 'Du hast {{fileCount}} Dateien gewählt.',
    combined: 'Ein Dokument',
    combinedHint: 'Ein PDF mit einer Notiz',
    separate: 'Einzelne Dokumente',
    separateHint: 'Jedes PDF mit eigener Notiz',
    result_one: '{{count}} Dokument wurde importiert.',
    result_other: '{{count}} Dokumente wurden importiert.',
  },
  password: {
    title: 'Dieses PDF ist geschützt',
    label: 'Passwort',
    hint: 'Das abgelegte PDF öffnet sich ohne Passwort.',
    incorrect: 'Das Passwort stimmt nicht. Versuche es noch einmal.',
    unlock: 'Entsperren',
    skip: 'Datei überspringen',
  },
  progress: {
    title: 'Seiten werden hinzugefügt',
    message: 'Alles bleibt auf diesem Gerät.',
    opening: 'Wird geöffnet …',
    stopped_one: 'Nach {{count}} Seite abgebrochen.',
    stopped_other: 'Nach {{count}} Seiten abgebrochen.',
  },
  failures: {
    noneTitle: 'Nichts hinzugefügt',
    partialTitle: 'Nicht alles hinzugefügt',
    added_one: '{{count}} Seite wurde hinzugefügt.',
    added_other: '{{count}} Seiten wurden hinzugefügt.',
    continue: 'Weiter',
  },
  share: {
    unsupported: {
      title: 'Das lässt sich nicht importieren',
      message: 'Scan Notes nimmt Bilder und PDFs an. Teile stattdessen eines davon.',
    },
    empty: {
      title: 'Es ist nichts angekommen',
      message: 'Teile die Bilder oder PDFs noch einmal mit Scan Notes.',
    },
    skipped_one: '{{count}} Element wurde ausgelassen, weil es weder Bild noch PDF ist.',
    skipped_other: '{{count}} Elemente wurden ausgelassen, weil sie weder Bilder noch PDFs sind.',
  },
};
