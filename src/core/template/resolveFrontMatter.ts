import { Scalar, visit } from 'yaml';
import {
  type DateFormats,
  findPlaceholders,
  formatPlaceholder,
  isOmitted,
  replaceTokens,
} from './placeholderTokens';
import type { Template, TemplateContext } from './template';

const INTEGER_PATTERN = /^[1-9]\d{0,14}$/;

/**
 * Substitutes placeholders inside the parsed values, so that their text cannot change the
 * structure. A value that depends on an omitted placeholder is emptied rather than left partial.
 */
export function resolveFrontMatter(
  template: Template,
  formats: DateFormats,
  context: TemplateContext,
): Map<string, unknown> {
  const document = template.frontMatter.clone();
  visit(document, {
    Scalar(position, node) {
      if (typeof node.value !== 'string') return;
      const placeholders = findPlaceholders(node.value, template.placeholders);
      if (placeholders.length === 0) return;
      const text = replaceTokens(node.value, template.placeholders, (placeholder) =>
        formatPlaceholder(placeholder, formats, context),
      );
      const isUnquotedInteger =
        node.type === Scalar.PLAIN &&
        INTEGER_PATTERN.test(text) &&
        placeholders.every(({ kind }) => kind !== 'title');
      if (position === 'key') node.value = text;
      else if (placeholders.some(isOmitted)) node.value = null;
      else node.value = isUnquotedInteger ? Number(text) : text;
    },
  });
  // parseFrontMatter has already refused aliases that expand without limit.
  const values: Map<string, unknown> =
    document.toJS({ mapAsMap: true, maxAliasCount: -1 }) ?? new Map();
  values.delete('');
  return values;
}
