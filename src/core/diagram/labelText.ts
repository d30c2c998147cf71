const CHARACTERS_BY_ENTITY_NAME = new Map([
  ['quot', '"'],
  ['amp', '&'],
  ['lt', '<'],
  ['gt', '>'],
  ['apos', "'"],
]);

const PLAIN_LABEL_PATTERN = /^[\p{L}\p{N} ?!.,]+$/u;

/** Each pattern matches one character that has an effect even between quotes. */
const SYNTAX_PATTERNS = [
  /["`\\#]/,
  /&(?=#?\w+;)/, // An HTML entity
  /<(?![ =\d])/, // An HTML tag, or Templater's "<%"
  /%(?=[%>])/, // A comment, a directive, or Templater's "%>"
  /\$(?=\$)/, // Math
  /:(?=[^\s\d])/, // A URL, an icon, or a Dataview field
  /\](?=\()/, // A Markdown link or image
  /\*(?=.*\*)|_(?=.*_)/, // Markdown emphasis
  /^>|^[-+*](?= )|(?<=^\d+)[.)](?= )/, // A Markdown quote or list
  /(?<=direction) (?=TB|TD|BT|LR|RL)/, // A statement that Mermaid finds anywhere in a line
];
const SYNTAX_PATTERN = new RegExp(SYNTAX_PATTERNS.map(({ source }) => source).join('|'), 'g');

function encodeCharacter(character: string): string {
  return character === '"' ? '#quot;' : `#${character.charCodeAt(0)};`;
}

/** Returns the Mermaid label that displays `text` as it is, quoted only where that is needed. */
export function formatLabel(text: string): string {
  const label = text.replace(/\s+/g, ' ').trim().replace(SYNTAX_PATTERN, encodeCharacter);
  return PLAIN_LABEL_PATTERN.test(label) ? label : `"${label || ' '}"`;
}

/** Decodes decimal references and XML's five named ones, which Mermaid's model and SVG use. */
export function decodeEntities(text: string): string {
  return text.replace(/&(?:#(\d{1,6})|(\w+));/g, (entity, codePoint?: string, name = '') =>
    codePoint
      ? String.fromCodePoint(Number(codePoint))
      : (CHARACTERS_BY_ENTITY_NAME.get(name) ?? entity),
  );
}
