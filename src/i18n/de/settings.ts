import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Einstellungen',
  groups: { scanning: 'Scannen', filing: 'Ablage', app: 'App' },
  defaultMode: {
    title: 'Standardmodus',
    hint: 'Du kannst ihn für jede Seite ändern.',
    descriptions: {
      document: 'Farbig, auf reinweißem Papier',
      bw: 'Scharfer Text, kleinste Dateien',
      photo: 'Die unveränderte Aufnahme',
    },
  },
  paperSize: {
    title: 'Papierformat',
    hint: 'Die Größe der Seiten im PDF.',
    names: { auto: 'Automatisch', a4: 'A4', letter: 'US Letter', legal: 'US Legal', a5: 'A5' },
    descriptions: {
      auto: 'Richtet sich nach der Form jeder Seite',
      a4: '210 × 297 mm',
      letter: '216 × 279 mm',
      legal: '216 × 356 mm',
      a5: '148 × 210 mm',
    },
  },
  textLanguages: {
    title: 'Textsprachen',
    hint: 'Gilt für Seiten, die du ab jetzt scannst.',
    automatic: 'Automatisch',
    automaticDetection: 'Erkennt die Sprache jeder Seite',
    automaticLatin: 'Liest alle Sprachen in lateinischer Schrift',
    listLabel: 'Auf diesem Gerät',
    failure: 'Die Sprachen konnten nicht geladen werden.',
  },
  fileName: {
    title: 'Dateiname',
    hint: 'Für jedes PDF und seine Notiz.',
    pattern: 'Muster',
    example: 'Beispiel',
    exampleTitle: 'Stromrechnung März',
    insert: '{{placeholder}} einfügen',
    placeholders: { title: 'Titel', date: 'Datum', year: 'Jahr', month: 'Monat', day: 'Tag' },
    reset: 'Zurücksetzen',
    problems: {
      empty: 'Gib ein Muster ein oder tippe unten auf die Bausteine.',
      unknownPlaceholder: 'In geschweiften Klammern sind nur {title} und {date} möglich.',
      forbiddenCharacter: 'Nicht erlaubt sind / \\ : * ? " < > | # ^ [ ] und %%.',
    },
  },
  languageModel: {
    title: 'Lokales Sprachmodell',
    statuses: {
      available: 'Schlägt Titel und Eigenschaften vor',
      unsupportedDevice: 'Fehlt auf diesem Gerät, daher gelten eingebaute Regeln',
      disabledInSystem: 'Aktiviere Apple Intelligence in der App „Einstellungen“',
      notReady: 'Vom System noch nicht geladen, daher gelten eingebaute Regeln',
    },
  },
  appearance: {
    title: 'Erscheinungsbild',
    names: { system: 'System', light: 'Hell', dark: 'Dunkel' },
  },
  privacy: {
    title: 'Datenschutz',
    headline: 'Nichts verlässt dieses Gerät',
    summary:
      'Scan Notes scannt, liest Text und macht Vorschläge direkt auf diesem Gerät. Die App geht nie ins Netz und kennt weder Konto noch Analysen, Werbung oder Absturzberichte.',
    sections: {
      exports: 'Außer du gibst es weiter',
      storage: 'Was die App aufbewahrt',
      permissions: 'Worauf die App zugreift',
      system: 'Was dein System von selbst tut',
    },
    systemFootnote:
      'Diese Dienste laufen außerhalb von Scan Notes, nach den Bedingungen ihrer Anbieter. Die App kann sie nicht abschalten.',
    statements: {
      save: {
        title: 'Speichern',
        message:
          'Die Dateien landen im gewählten Ordner. Verwaltet ihn ein Cloud- oder Sync-Dienst, lädt dieser sie hoch.',
      },
      share: { title: 'Teilen', message: 'Die App, die du auswählst, erhält genau diese Datei.' },
      clipboard: {
        title: 'Text kopieren',
        message: 'Dein System kann die Zwischenablage zwischen deinen Geräten abgleichen.',
      },
      openNote: {
        title: 'Notiz öffnen',
        message: 'Deine Notiz-App erfährt den Namen des Vaults und den Ort der Notiz.',
      },
      drafts: {
        title: 'Angefangene Scans',
        message:
          'Bilder und Text, auch Geschwärztes, bleiben, bis du den Scan speicherst oder verwirfst.',
      },
      filings: {
        title: 'Abgelegte Dokumente',
        message:
          'Titel, Eigenschaften, Vorschaubild und Text bleiben ohne das Geschwärzte, bis du das Dokument aus der Liste entfernst.',
      },
      backups: {
        title: 'Keine Backups',
        message:
          'All das liegt mit deinen Einstellungen im privaten Speicher der App. Es wird weder gesichert noch auf ein neues Gerät übertragen.',
      },
      camera: { title: 'Die Kamera', message: 'Für Scans und Fotos, die du aufnimmst.' },
      pickers: {
        title: 'Ordner, Fotos und Dateien',
        message: 'Nur die, die du auswählst. Was du importierst, wird nie verändert oder gelöscht.',
      },
      playServices: {
        title: 'Google Play-Dienste',
        message:
          'Sie stellen den Dokumentenscanner und auf älteren Geräten die Fotoauswahl bereit. Sie laden beides vor der ersten Nutzung, verarbeiten Seiten auf diesem Gerät und können Nutzungs- und Diagnosedaten an Google senden. Der Modus „Foto“ nutzt die eigene Kamera der App.',
      },
      languageModel: {
        title: 'Das Sprachmodell',
        message:
          'Es läuft auf diesem Gerät und erhält Text erst nach dem Schwärzen. Scan Notes lädt es nie herunter, und in den Einstellungen kannst du darauf verzichten.',
      },
      cloudStorage: {
        title: 'Cloud-Speicher',
        message:
          'Er lädt Fotos, Dateien und Vorlagen, die du auswählst und die nicht auf diesem Gerät liegen.',
      },
      assistant: {
        title: 'Dein Sprachassistent',
        message:
          'Er verarbeitet den gesprochenen Scan-Befehl und erhält nichts aus einem Dokument.',
      },
    },
  },
  about: {
    title: 'Über die App',
    iconLabel: 'App-Symbol',
    version: 'Version {{version}}',
    description:
      'Macht aus Papier ein durchsuchbares PDF und eine Markdown-Notiz, auf deinem Gerät.',
    independence: 'Scan Notes ist unabhängig und gehört zu keiner Notiz-App.',
    licensesLabel: 'Open-Source-Lizenzen',
    mlKit: 'Text und Codes liest Google ML Kit, für das Googles eigene Bedingungen gelten.',
  },
};
