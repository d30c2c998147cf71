import type { destinations as english } from '../en/destinations';

export const destinations: typeof english = {
  title: 'Ordner',
  add: 'Ordner hinzufügen',
  choose: 'Ordner wählen',
  sheetTitle: 'Ablegen in',
  vault: 'Vault',
  plainDirectory: 'Ordner',
  accessLost: 'Lässt sich nicht öffnen',
  filingCount_zero: 'Noch nichts abgelegt',
  filingCount_one: '{{count}} Dokument abgelegt',
  filingCount_other: '{{count}} Dokumente abgelegt',
  introduction: 'Neue Scans landen im gewählten Ordner.',
  refusedDirectories: {
    title: 'Dein Ordner lässt sich nicht wählen?',
    message:
      'Android sperrt für Apps die oberste Ebene des Speichers, den Ordner Download selbst und alles in Android/data und Android/obb. Einen Vault im eigenen Speicher deiner Notiz-App musst du zuerst verschieben, zum Beispiel nach Documents.',
  },
  empty: {
    title: 'Noch kein Ordner',
    message: 'Wähle deinen Vault oder einen anderen Ordner für deine Scans.',
  },
  reconnect: {
    title: 'Ordner neu verbinden',
    lost: '{{displayName}} lässt sich nicht öffnen.',
    chooseAgain: 'Ordner erneut wählen',
    hint: 'Nach Verschieben oder Umbenennen',
    done: 'Der Ordner ist verbunden.',
  },
  browser: {
    parentDirectory: 'Eine Ebene höher',
    filter: 'Nach Namen filtern',
    confirm: 'Diesen Ordner verwenden',
    loading: 'Ordner wird geöffnet …',
    failureTitle: 'Ordner nicht verfügbar',
    empty: {
      missing: { title: 'Neuer Ordner', message: 'Er wird mit der ersten Datei darin angelegt.' },
      directory: {
        title: 'Keine Unterordner',
        message: 'Verwende diesen Ordner oder geh eine Ebene zurück.',
      },
      note: {
        title: 'Keine Notizen',
        message: 'Geh zurück und sieh in einem anderen Ordner nach.',
      },
      filtered: { title: 'Keine Treffer', message: 'In diesem Ordner heißt nichts so.' },
    },
    newDirectory: 'Neuer Ordner',
    directoryName: 'Ordnername',
    create: 'Anlegen',
    nameProblems: {
      forbiddenCharacter: 'Nicht erlaubt sind / \\ : * ? " < > | # ^ [ ] und %%.',
      leadingDot: 'Der Name darf nicht mit einem Punkt beginnen.',
      trailingDot: 'Der Name darf nicht mit einem Punkt enden.',
      reservedName: 'Dieser Name ist auf manchen Computern reserviert. Wähle einen anderen.',
      tooLong: 'Der Name ist zu lang.',
      exists: 'Dieser Name ist hier schon vergeben.',
    },
  },
  details: {
    open: 'Ablage-Einstellungen',
    activate: 'In diesem Ordner ablegen',
    locationsLabel: 'Speicherorte',
    vaultFootnote:
      'Aus deinem Vault gelesen. Änderungen gelten nur für Scan Notes. Post von bekannten Absendern landet dort, wo du sie zuletzt abgelegt hast.',
    plainFootnote:
      'Jedes PDF liegt neben seiner Notiz, mit einem Link, der in jedem Editor funktioniert. Vorlagen gibt es nur in einem Vault.',
    linksLabel: 'Links',
    linkExample: 'Beispiel',
    connectionLabel: 'Verbindung',
    overridden: 'Geändert',
    useDetected: 'Wie im Vault',
    otherDirectory: 'Anderer Ordner …',
    unreadableSettings: {
      title: 'Einige Vault-Einstellungen sind nicht lesbar',
      message: 'Stattdessen gelten Standardwerte. Prüfe unten die Ordner und Links.',
    },
  },
  settingNames: {
    plainDirectory: 'PDFs und Notizen',
    noteDirectory: 'Notizen',
    attachmentDirectory: 'PDFs und Fotos',
    templateDirectories: 'Vorlagen',
    linkStyle: 'Link-Stil',
    linkPathFormat: 'Link-Pfad',
    settingsDirectory: 'Konfigurationsordner',
  },
  values: {
    lastUsedDirectory: 'Zuletzt verwendeter Ordner',
    besideNote: 'Neben der Notiz',
    belowNote: '„{{directory}}“ neben der Notiz',
    rootDirectory: 'Oberste Ebene',
    noTemplates: 'Kein Vorlagenordner',
    automatic: 'Automatisch',
    linkStyle: { wiki: 'Wiki-Links', markdown: 'Markdown-Links' },
    linkPathFormat: {
      shortest: 'So kurz wie möglich',
      relative: 'Relativ zur Notiz',
      absolute: 'Ab der obersten Ebene',
    },
  },
  remove: {
    action: 'Aus Scan Notes entfernen',
    hint: 'Im Ordner wird nichts gelöscht',
    title: '{{displayName}} entfernen?',
    message:
      'Scan Notes gibt den Zugriff auf diesen Ordner ab. Darin wird nichts gelöscht, und angefangene Scans bleiben erhalten. Du kannst den Ordner jederzeit wieder hinzufügen.',
    confirm: 'Ordner entfernen',
    done: '{{displayName}} wurde entfernt. Die Dateien bleiben erhalten.',
  },
};
