import type { diagram as english } from '../en/diagram';

export const diagram: typeof english = {
  title: 'Diagramm',
  start: {
    available: {
      title: 'Aus einer Skizze wird ein Diagramm',
      message:
        'Fotografiere ein Flussdiagramm. Es wird auf diesem Gerät zu Text, den du bearbeiten und in einer Notiz speichern kannst.',
    },
    unsupportedDevice: {
      title: 'Die Umwandlung braucht ein unterstütztes Gerät',
      message:
        'Du kannst das Diagramm selbst schreiben. Übernimm die Beschriftungen aus einem Foto und ergänze die Pfeile.',
    },
    disabledInApp: {
      title: 'Das Sprachmodell ist ausgeschaltet',
      message:
        'Schalte es ein, um ein Foto auf diesem Gerät umzuwandeln, oder schreibe das Diagramm selbst.',
    },
    disabledInSystem: {
      title: 'Apple Intelligence ist ausgeschaltet',
      message:
        'Aktiviere es in der App „Einstellungen“, um ein Foto umzuwandeln, oder schreibe das Diagramm selbst.',
    },
    notReady: {
      title: 'Das Sprachmodell ist noch nicht bereit',
      message:
        'Dein Gerät hat es noch nicht fertig geladen. Versuche es später oder schreibe das Diagramm selbst.',
    },
    fromPhoto: 'Mit Foto beginnen',
    fromScratch: 'Leer beginnen',
    switchOn: 'Einschalten',
  },
  progress: {
    reading: 'Beschriftungen werden gelesen …',
    connecting: 'Pfeile werden ermittelt …',
    privacy: 'Das geschieht auf deinem Gerät.',
  },
  view: {
    label: 'Ansicht',
    preview: 'Vorschau',
    photo: 'Foto',
    showPreview: 'Vorschau zeigen',
    showPhoto: 'Foto zeigen',
    enlarge: 'Vergrößern',
    shrink: 'Diagrammtext zeigen',
    previewLabel: 'Vorschau des Diagramms: {{description}}',
    edgeDescription: '{{source}} führt zu {{target}}',
    photoLabel: 'Foto des Flussdiagramms',
    empty: 'Das Diagramm erscheint hier, während du schreibst.',
    invalid: 'Das Diagramm erscheint hier, sobald der Text korrigiert ist.',
    failed: 'Dieses Diagramm ist zu komplex für die Vorschau.',
  },
  photoSheet: {
    add: 'Foto hinzufügen',
    replace: 'Anderes Foto verwenden',
    hint: 'Das ersetzt den Diagrammtext.',
    convertAgain: 'Dieses Foto erneut lesen',
  },
  editor: {
    label: 'Diagrammtext',
    nodeCount_one: '{{count}} Kasten',
    nodeCount_other: '{{count}} Kästen',
    edgeCount_one: '{{count}} Pfeil',
    edgeCount_other: '{{count}} Pfeile',
    example: 'So verbindest du Kästen: A --> B[Schritt]',
    dismiss: 'Ausblenden',
    problemAtLine: 'Zeile {{lineNumber}}: {{message}}',
  },
  keys: {
    arrow: 'Pfeil',
    labelledArrow: 'Pfeil mit Beschriftung',
    box: 'Kasten',
    decision: 'Entscheidung',
    roundedBox: 'Abgerundeter Kasten',
    quotes: 'Anführungszeichen',
  },
  outcomes: {
    converted: 'Vergleiche die Pfeile mit dem Foto. Sie sind nur aus dem Text abgeleitet.',
    labelsOnly: 'Das sind die Texte im Foto. Ergänze je Zeile einen Pfeil: A --> B',
    noAnswer:
      'Keine Antwort. Die Umwandlung braucht ein unterstütztes Gerät. Ergänze die Pfeile selbst: A --> B',
    noText: 'Kein Text gefunden. Mache ein schärferes Foto oder schreibe das Diagramm selbst.',
    tooMuchText: 'Das Foto enthält zu viel Text. Fotografiere nur das Flussdiagramm.',
    recognitionFailed:
      'Der Text ließ sich nicht lesen. Versuche es erneut oder schreibe das Diagramm selbst.',
  },
  problems: {
    tooLarge:
      'Ein Diagramm kann bis zu {{maxNodeCount}} Kästen, {{maxEdgeCount}} Pfeile und {{maxSourceLength, number}} Zeichen haben.',
    missingHeader: 'Beginne mit „flowchart TD“ (abwärts) oder „flowchart LR“ (seitwärts)',
    unclosedLabel: 'Der Beschriftung fehlt am Ende {{token}}',
    unclosedSubgraph: 'Der Gruppe fehlt die Schlusszeile „end“',
    shortArrow: 'Schreibe einen Pfeil als -->',
    reservedWord: 'Ein Kasten darf nicht „end“ heißen. Schreibe Z[end]',
    missingNode: 'Der Pfeil braucht einen Kasten als Ziel',
    emptyLabel: 'Die Beschriftung braucht Text',
    unquotedLabel:
      '{{token}} passt hier nicht. Prüfe die Klammern oder setze den Text in Anführungszeichen',
    unexpectedText: '„{{token}}“ passt hier nicht. Schreibe Kästen und Pfeile als A[Text] --> B',
    incompleteLine: 'Am Ende fehlt etwas',
  },
  target: {
    label: 'Einfügen in',
    sheetTitle: 'Speicheroptionen',
    title: 'Titel',
    newNote: 'Neue Notiz',
    existingNote: 'Vorhandene Notiz',
    existingNoteHint: 'Hängt das Diagramm am Ende an',
    chooseNote: 'Notiz auswählen',
    includePhoto: 'Foto einbetten',
    includePhotoHint: 'Steht unter dem Diagramm',
  },
  appending: 'Wird an deine Notiz angehängt …',
  noteMissing: 'Die Notiz wurde verschoben oder gelöscht. Wähle eine andere.',
};
