import { type Document, isMap, isNode, isScalar, parseDocument, Scalar, visit } from 'yaml';
import { removeOmittedTokens, TOKEN_PATTERN } from './placeholderTokens';
import type { Placeholder } from './template';

const MAX_ALIAS_COUNT = 20;
const LINE_START_PATTERN = new RegExp(`^(?:\\s|${TOKEN_PATTERN.source})+`);
const WIKI_LINK_PATTERN = /^\[\[[^[\]"\n]*\]\]$/;
/** As a number, such a reference would lose its leading zeros, its sign or its last digits. */
const DIGIT_STRING_PATTERN = /^(?:[0+]\d+|\d{16,})$/;

/** Removes scripts that stand before a key or alone, and indentation that YAML does not accept. */
function repairLine(line: string, placeholders: Placeholder[]): string {
  return line.replace(LINE_START_PATTERN, (lineStart) =>
    removeOmittedTokens(lineStart, placeholders).replace(/\t/g, '  ').replace(/\s/g, ' '),
  );
}

/** Turns unquoted wiki links and digit strings back into the text that their author meant. */
function restoreUnquotedText(document: Document, yaml: string): void {
  visit(document, {
    Seq(_key, { range }) {
      const source = range ? yaml.slice(range[0], range[1]) : '';
      return WIKI_LINK_PATTERN.test(source) ? new Scalar(source) : undefined;
    },
    Scalar(key, node) {
      if (key === 'key' || DIGIT_STRING_PATTERN.test(node.source ?? '')) {
        node.value = node.source ?? node.value;
      }
    },
  });
}

/** Finds an alias that is undefined, or that could expand a small template into a huge note. */
function findInvalidAliasOffset(document: Document): number | null {
  const anchoredNodes = new Map<string, unknown>();
  const nodesWithAliases = new Set<unknown>();
  let aliasCount = 0;
  let offset: number | null = null;
  visit(document, {
    Value(_key, node) {
      if (node.anchor) anchoredNodes.set(node.anchor, node);
    },
    Alias(_key, alias, ancestors) {
      ancestors.forEach((ancestor) => nodesWithAliases.add(ancestor));
      const target = anchoredNodes.get(alias.source);
      aliasCount++;
      if (!target || nodesWithAliases.has(target) || aliasCount > MAX_ALIAS_COUNT) {
        offset ??= alias.range?.[0] ?? 0;
      }
    },
  });
  return offset;
}

function findErrorOffset(document: Document): number | null {
  const { contents, errors } = document;
  if (errors.length > 0) return errors[0].pos[0];
  if (contents === null) return null;
  if (!isMap(contents)) return contents.range?.[0] ?? 0;
  const complexKey = contents.items.map(({ key }) => key).find((key) => !isScalar(key));
  return isNode(complexKey) ? (complexKey.range?.[0] ?? 0) : findInvalidAliasOffset(document);
}

/** `errorLineIndex` is an index into `lines`, or null when they are a valid map of properties. */
export function parseFrontMatter(
  lines: string[],
  placeholders: Placeholder[],
): { document: Document; errorLineIndex: number | null } {
  const yaml = lines.map((line) => repairLine(line, placeholders)).join('\n');
  const document = parseDocument(yaml, { prettyErrors: false, resolveKnownTags: false });
  restoreUnquotedText(document, yaml);
  const errorOffset = findErrorOffset(document);
  return {
    document,
    errorLineIndex: errorOffset === null ? null : yaml.slice(0, errorOffset).split('\n').length - 1,
  };
}
