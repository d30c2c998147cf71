import type { MermaidError } from '@mermaid-js/mermaid-base';

/** Each kind has its own message for users, under `diagram.problems` in the translations. */
type ProblemKind =
  | 'tooLarge'
  | 'missingHeader'
  | 'unclosedLabel'
  | 'unclosedSubgraph'
  | 'shortArrow'
  | 'reservedWord'
  | 'missingNode'
  | 'emptyLabel'
  | 'unquotedLabel'
  | 'unexpectedText'
  | 'incompleteLine';

export interface DiagramProblem {
  kind: ProblemKind;
  /** Starts at 1. Null when no single line is the cause. */
  lineNumber: number | null;
  /** The missing delimiter of an `unclosedLabel`, otherwise the text at the error's position. */
  token: string;
  /** In English, for the language model. */
  parserMessage: string;
}

export const SIZE_PROBLEM: DiagramProblem = {
  kind: 'tooLarge',
  lineNumber: null,
  token: '',
  parserMessage: 'The flowchart is too large.',
};

const MAX_TOKEN_LENGTH = 24;

function classifyError(error: MermaidError, precedingText: string, token: string): ProblemKind {
  const diagnosticCode = error.diagnostics[0]?.code;
  const expectedTokens = error.expected ?? [];
  if (error.code === 'UNSUPPORTED_DIAGRAM') return 'missingHeader';
  if (diagnosticCode === 'UNKNOWN_DIRECTION') return 'missingHeader';
  if (diagnosticCode === 'UNCLOSED_SUBGRAPH') return 'unclosedSubgraph';
  if (/[^-]->?$/.test(precedingText + token) && /^[->]/.test(token)) return 'shortArrow';
  if (diagnosticCode === 'UNCLOSED') return 'unclosedLabel';
  if (token.trim() === 'end') return 'reservedWord';
  if (expectedTokens.includes('a quoted string')) return 'emptyLabel';
  if (expectedTokens.includes('label text')) return 'unquotedLabel';
  if (token.trim() !== '') return 'unexpectedText';
  return expectedTokens.includes('a node id') ? 'missingNode' : 'incompleteLine';
}

/** Mermaid lists an expected delimiter between backticks. */
function findMissingDelimiter({ expected = [] }: MermaidError): string {
  return expected.find((token) => token.startsWith('`'))?.slice(1, -1) ?? '"';
}

export function convertToProblem(error: MermaidError, source: string): DiagramProblem {
  if (error.code === 'LIMIT') return SIZE_PROBLEM;
  const { offset = 0, length = 0, line = 1 } = error;
  const problem = { lineNumber: line, parserMessage: error.shortMessage };
  // An unclosed quote makes the brackets after it label text, so Mermaid reports a bracket.
  const quoteCount = source.split('\n')[line - 1]?.match(/"/g)?.length ?? 0;
  if (error.code === 'SYNTAX' && quoteCount % 2 === 1) {
    return { ...problem, kind: 'unclosedLabel', token: '"' };
  }
  const token = source.slice(offset, offset + Math.min(length, MAX_TOKEN_LENGTH));
  const kind = classifyError(error, source.slice(0, offset), token);
  return {
    ...problem,
    kind,
    token: kind === 'unclosedLabel' ? findMissingDelimiter(error) : token.trim(),
  };
}
