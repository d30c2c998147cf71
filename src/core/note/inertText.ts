// Plugins act on these sequences even inside a code fence. An inserted space disables them and,
// unlike a backslash or a zero-width character, changes no word that a search must match.

/** Templater runs `<% … %>` as JavaScript wherever it stands in a new note. */
export function splitScriptDelimiters(text: string): string {
  return text.replace(/<%/g, '< %').replace(/%>/g, '% >');
}

/** Also covers Dataview, which indexes `key:: value` as a field. */
export function splitPluginSyntax(text: string): string {
  return splitScriptDelimiters(text).replace(/:(?=:)/g, ': ');
}

/** Links are the only Markdown that has an effect in a property value. */
export function splitLinkSyntax(text: string): string {
  return text.replace(/\[(?=\[)|\](?=\()/g, '$& ');
}

/** Returns NFC with LF line endings, and without control characters or lone surrogates. */
export function normalizeText(text: string): string {
  return text
    .replace(/\r\n|[\r\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/(?![\n\t])[\p{Cc}\ud800-\udfff\ufeff\ufffe\uffff]/gu, '')
    .normalize('NFC');
}

const INLINE_SYNTAX_PATTERN = /[\\`*_[\]<>#|^$~=%]|&(?=\w+;)/g;
const LIST_OR_RULE_START_PATTERN = /^(\d+(?=[.)](?: |$))|(?=[-+]))/;

/** Makes one line of `text` display as typed in a paragraph or a heading. */
export function escapeMarkdown(text: string): string {
  return text.replace(INLINE_SYNTAX_PATTERN, '\\$&').replace(LIST_OR_RULE_START_PATTERN, '$1\\');
}

/** Obsidian leaves other characters literal. `&` is special only where it starts an entity. */
const LINK_TARGET_SYNTAX_PATTERN = /[ %()#?^|[\]<>:"`\\]|&(?=\w+;)/g;

export function encodeLinkTarget(path: string): string {
  return path.replace(
    LINK_TARGET_SYNTAX_PATTERN,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}
