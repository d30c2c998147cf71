export const settings = {
  title: 'Settings',
  groups: { scanning: 'Scanning', filing: 'Filing', app: 'App' },
  defaultMode: {
    title: 'Default mode',
    hint: 'You can still change it for each page.',
    descriptions: {
      document: 'In colour, on clean white paper',
      bw: 'Sharp text in the smallest files',
      photo: 'The picture as you took it',
    },
  },
  paperSize: {
    title: 'Paper size',
    hint: 'The size of the pages in the PDF.',
    names: { auto: 'Automatic', a4: 'A4', letter: 'US Letter', legal: 'US Legal', a5: 'A5' },
    descriptions: {
      auto: 'Follows the shape of each page',
      a4: '210 × 297 mm',
      letter: '8.5 × 11 in',
      legal: '8.5 × 14 in',
      a5: '148 × 210 mm',
    },
  },
  textLanguages: {
    title: 'Text languages',
    hint: 'Used for pages that you scan from now on.',
    automatic: 'Automatic',
    automaticDetection: 'Detects the language of each page',
    automaticLatin: 'Reads every language in Latin letters',
    listLabel: 'On this device',
    failure: 'The languages couldn’t be loaded.',
  },
  fileName: {
    title: 'File name',
    hint: 'For each PDF and its note.',
    pattern: 'Pattern',
    example: 'Example',
    exampleTitle: 'Electricity bill March',
    insert: 'Insert {{placeholder}}',
    placeholders: { title: 'Title', date: 'Date', year: 'Year', month: 'Month', day: 'Day' },
    reset: 'Reset',
    problems: {
      empty: 'Enter a pattern, or tap the parts below.',
      unknownPlaceholder: 'Only {title} and {date} can be in curly brackets.',
      forbiddenCharacter: 'A file name can’t contain / \\ : * ? " < > | # ^ [ ] or %%.',
    },
  },
  languageModel: {
    title: 'On-device language model',
    statuses: {
      available: 'Suggests titles and properties',
      unsupportedDevice: 'Not available on this device, so built-in rules are used',
      disabledInSystem: 'Turn on Apple Intelligence in the Settings app to use it',
      notReady: 'Not downloaded by the system yet, so built-in rules are used',
    },
  },
  appearance: {
    title: 'Appearance',
    names: { system: 'System', light: 'Light', dark: 'Dark' },
  },
  privacy: {
    title: 'Privacy',
    headline: 'Nothing leaves this device',
    summary:
      'Scan Notes scans, reads text and makes suggestions on this device. It opens no network connection, and has no account, analytics, advertising or crash reports.',
    sections: {
      exports: 'Unless you send it',
      storage: 'What the app keeps',
      permissions: 'What the app can use',
      system: 'What your system does by itself',
    },
    systemFootnote:
      'These run outside Scan Notes, under their makers’ terms. The app can’t switch them off.',
    statements: {
      save: {
        title: 'Saving',
        message:
          'Files go into the folder that you chose. If a cloud or sync service manages that folder, it uploads them.',
      },
      share: { title: 'Sharing', message: 'The app that you pick receives that one file.' },
      clipboard: {
        title: 'Copying text',
        message: 'Your system may sync the clipboard between your devices.',
      },
      openNote: {
        title: 'Opening a note',
        message: 'Your notes app is told the vault’s name and where the note is.',
      },
      drafts: {
        title: 'Unfinished scans',
        message:
          'Their pictures and text, including what you redact, stay until you save or discard them.',
      },
      filings: {
        title: 'Filed documents',
        message:
          'Title, properties, thumbnail and text, all after redaction, stay until you remove the document from the list.',
      },
      backups: {
        title: 'No backups',
        message:
          'All of this, with your settings, is in the app’s private storage. It isn’t backed up or moved to a new device.',
      },
      camera: { title: 'The camera', message: 'For scans and photos that you take.' },
      pickers: {
        title: 'Folders, photos and files',
        message: 'Only those that you pick. What you import is never changed or deleted.',
      },
      playServices: {
        title: 'Google Play services',
        message:
          'It provides the document scanner, and the photo picker on older phones. It downloads them before first use, processes pages on this device, and can send Google usage and diagnostic data. Photo mode uses the app’s own camera.',
      },
      languageModel: {
        title: 'The language model',
        message:
          'It runs on this device and gets text only after redaction. Scan Notes never downloads it, and you can stop using it in Settings.',
      },
      cloudStorage: {
        title: 'Cloud storage',
        message:
          'It downloads a photo, file or template when you pick one that isn’t on this device.',
      },
      assistant: {
        title: 'Your voice assistant',
        message: 'It processes a spoken “Scan” request, and receives nothing from a document.',
      },
    },
  },
  about: {
    title: 'About',
    iconLabel: 'App icon',
    version: 'Version {{version}}',
    description: 'Turns paper into a searchable PDF and a Markdown note, on your device.',
    independence: 'Scan Notes is independent, and is not affiliated with any notes app.',
    licensesLabel: 'Open-source licences',
    mlKit:
      'Text and codes are read with Google ML Kit, which is provided under Google’s own terms.',
  },
};
