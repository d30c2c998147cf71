import type { markup as english } from '../en/markup';

export const markup: typeof english = {
  title: 'Foto markieren',
  start: {
    title: 'Zeichne auf ein Foto',
    message:
      'Kreise Wichtiges ein oder hebe eine Zeile hervor. Dann teilst du das Foto oder behältst es mit seinem Text als Notiz.',
  },
  opening: 'Foto wird geöffnet …',
  failure: {
    title: 'Dieses Foto lässt sich nicht öffnen',
    message:
      'Seine Dateien sind nicht lesbar. Versuche es noch einmal, oder verwirf es und nimm ein neues Foto.',
  },
  errors: {
    pageUnreadable: 'Das Foto konnte nicht zum Speichern vorbereitet werden.',
    recognitionFailed: 'Der Text im Foto konnte nicht gelesen werden und fehlt in der Notiz.',
  },
  canvas: {
    label_zero: 'Foto ohne Striche',
    label_one: 'Foto mit {{count}} Strich',
    label_other: 'Foto mit {{count}} Strichen',
    hint: 'Doppeltippen und halten, dann den Finger bewegen.',
  },
  hints: { draw: 'Mit zwei Fingern zoomen', erase: 'Zum Löschen Strich berühren' },
  toolLabel: 'Werkzeug',
  tools: { pen: 'Stift', highlighter: 'Textmarker', eraser: 'Radierer' },
  colorLabel: 'Farbe',
  colors: {
    red: 'Rot',
    yellow: 'Gelb',
    green: 'Grün',
    blue: 'Blau',
    purple: 'Lila',
    black: 'Schwarz',
    white: 'Weiß',
  },
  sizeLabel: 'Strichstärke',
  sizes: { thin: 'Dünn', medium: 'Mittel', thick: 'Dick', extraThick: 'Sehr dick' },
  redo: 'Wiederholen',
  keep: 'Behalten',
  discard: {
    title: 'Dieses Foto verwerfen?',
    message:
      'Das Foto und deine Markierungen werden aus Scan Notes entfernt. Das lässt sich nicht rückgängig machen.',
  },
};
