export const markup = {
  title: 'Mark up photo',
  start: {
    title: 'Draw on a photo',
    message:
      'Circle what matters or highlight a line. Then share the photo, or keep it with a note.',
  },
  opening: 'Opening the photo…',
  failure: {
    title: 'This photo can’t be opened',
    message: 'Its files can’t be read. Try again, or discard it and start with a new photo.',
  },
  errors: {
    pageUnreadable: 'The photo couldn’t be prepared for saving.',
    recognitionFailed: 'The photo’s text couldn’t be read, so it won’t be in the note.',
  },
  canvas: {
    label_zero: 'Photo without strokes',
    label_one: 'Photo with {{count}} stroke',
    label_other: 'Photo with {{count}} strokes',
    hint: 'Double-tap and hold, then move your finger.',
  },
  hints: { draw: 'Zoom with two fingers', erase: 'Touch a stroke to erase it' },
  toolLabel: 'Tool',
  tools: { pen: 'Pen', highlighter: 'Highlighter', eraser: 'Eraser' },
  colorLabel: 'Colour',
  colors: {
    red: 'Red',
    yellow: 'Yellow',
    green: 'Green',
    blue: 'Blue',
    purple: 'Purple',
    black: 'Black',
    white: 'White',
  },
  sizeLabel: 'Width',
  sizes: { thin: 'Thin', medium: 'Medium', thick: 'Thick', extraThick: 'Extra thick' },
  redo: 'Redo',
  keep: 'Keep',
  discard: {
    title: 'Discard this photo?',
    message:
      'The photo and what you drew on it will be removed from Scan Notes. This can’t be undone.',
  },
};
