import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  accessLost: 'Der Ordner lässt sich nicht öffnen. Verbinde ihn neu und versuche es noch einmal.',
  writeRefused:
    'Der Ordner erlaubt hier kein Speichern. Verbinde ihn neu oder wähle einen anderen.',
  diskFull: 'Der Speicherplatz reicht nicht. Gib etwas Platz frei und versuche es noch einmal.',
  fileExists:
    'Gerade ist eine Datei mit diesem Namen aufgetaucht. Versuche es noch einmal, um unter einem neuen Namen zu speichern.',
  fileMissing: 'Die Datei wurde verschoben oder gelöscht.',
  fileOffloaded:
    'Die Datei liegt gerade nur in deinem Cloud-Speicher. Lade sie herunter und versuche es noch einmal.',
  noDestination: 'Wähle einen Ordner zum Speichern.',
  destinationExists:
    '„{{displayName}}“ gehört schon zu deinen Ordnern. Wechsle dorthin oder wähle einen anderen.',
  destinationRemoved: 'Der Ordner wurde aus Scan Notes entfernt. Die Dateien liegen noch darin.',
  invalidFileName: 'Dieser Dateiname ist nicht möglich. Gib einen anderen ein.',
  invalidDirectory: 'In diesem Ordner lässt sich nichts speichern. Wähle einen anderen.',
  invalidPropertyValue: '„{{value}}“ passt nicht zur Eigenschaft „{{key}}“.',
  templateMissing: 'Die Vorlage „{{fileName}}“ wurde verschoben oder gelöscht. Wähle eine andere.',
  templateInvalid:
    'Die Eigenschaften von „{{fileName}}“ sind nicht lesbar. Prüfe Zeile {{lineNumber}} der Vorlage.',
  templateTooLarge: '„{{fileName}}“ ist zu groß für eine Vorlage.',
  templateEncodingUnsupported:
    '„{{fileName}}“ ist nicht als UTF-8-Text gespeichert. Speichere die Datei als UTF-8 und versuche es noch einmal.',
  cameraFailed: 'Die Kamera ist nicht gestartet. Versuche es noch einmal.',
  scannerUnavailable:
    'Der Dokumentenscanner ist nicht verfügbar, deshalb wird die einfache Kamera verwendet.',
  unsupportedFile: '„{{fileName}}“ ist weder ein Bild noch ein PDF.',
  unreadableFile:
    '„{{fileName}}“ ist nicht lesbar. Die Datei ist vielleicht beschädigt oder weder Bild noch PDF.',
  emptyFile: '„{{fileName}}“ ist leer.',
  fileTooLarge: '„{{fileName}}“ ist größer als 1 GB.',
  imageTooLarge: '„{{fileName}}“ hat mehr als 250 Megapixel.',
  passwordRequired: '„{{fileName}}“ ist geschützt und braucht ein Passwort.',
  passwordIncorrect: 'Das ist nicht das Passwort von „{{fileName}}“.',
  pageLimitExceeded:
    'Ein Dokument kann bis zu 200 Seiten haben. Ausgelassene Seiten: {{omittedPageCount}}.',
  pageUnreadable:
    'Seite {{pageNumber}} ließ sich nicht verarbeiten. Gib Speicher frei, ersetze die Seite oder lösche sie.',
  recognitionFailed:
    'Der Text von Seite {{pageNumber}} konnte nicht gelesen werden und wird nicht durchsuchbar sein.',
  qrReadingFailed: 'Die Seite konnte nicht auf QR-Codes geprüft werden. Versuche es noch einmal.',
  sharingFailed: 'Das Teilen hat nicht geklappt. Versuche es noch einmal.',
  interrupted: 'Das Speichern wurde unterbrochen. Nichts ging verloren. Versuche es noch einmal.',
  cancelled: 'Abgebrochen.',
  unexpected: 'Etwas ist schiefgegangen. Nichts ging verloren. Versuche es noch einmal.',
};
