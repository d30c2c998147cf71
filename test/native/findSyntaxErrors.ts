import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

function findErrorNodes(node: SgNode): SgNode[] {
  // The parser represents a missing token as a leaf without text.
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node] : node.children().flatMap(findErrorNodes);
}

export function findSyntaxErrors(language: 'kotlin' | 'swift', source: string): string[] {
  return findErrorNodes(parse(language, source).root()).map(
    (node) => `line ${node.range().start.line + 1}: ${node.text() || `missing ${node.kind()}`}`,
  );
}
