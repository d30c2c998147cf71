import { normalizeText } from '../note/inertText';
import { formatLabel } from './labelText';

const FENCED_BLOCK_PATTERN = /^\s*`{3,}[^`\n]*\n([^]*?)(?:^\s*`{3,}\s*$|(?![^]))/m;
const HEADER_PATTERN = /^\s*(?:flowchart|graph) +(TD|TB|BT|LR|RL)\b;?/im;

const DIRECTIVE_KEYWORDS = 'click|style|classDef|class|linkStyle|subgraph|accTitle|accDescr';
const DIRECTIVE_LINE_PATTERN = new RegExp(`^(%%|(${DIRECTIVE_KEYWORDS})[\\s:])`);
const INLINE_DIRECTIVE_PATTERN = new RegExp(
  `%%.*|;[ \\t]*(${DIRECTIVE_KEYWORDS})\\b.*|@\\{[^}\\n]*\\}?`,
  'g',
);

/** A line that defines a node or contains an arrow, valid or not. */
const STATEMENT_PATTERN = /^[\p{L}\p{N}_]+@?[[({]|[-=]>|\S\s*--+\s*[^\s-]/u;

/** The prompt gives each label such a position, and models repeat it. */
const POSITION_PATTERN = /(?<=[\])}]) x=\d+ y=\d+/g;

const DELIMITER_PAIRS = ['[]', '()', '{}', '||'];

/** Models often drop the quotes and entity codes that the prompt gave a label. */
function restoreLabelSyntax(line: string, labelTexts: string[]): string {
  let restoredLine = line;
  for (const text of labelTexts.filter((labelText) => line.includes(labelText))) {
    for (const [opening, closing] of DELIMITER_PAIRS) {
      for (const writtenLabel of [text, `"${text}"`]) {
        restoredLine = restoredLine
          .split(opening + writtenLabel + closing)
          .join(opening + formatLabel(text) + closing);
      }
    }
  }
  return restoredLine;
}

/** Returns a header and the statements of `answer`, without fences, prose and directive lines. */
export function extractFlowchartSource(answer: string, labelTexts: string[]): string {
  const text = normalizeText(answer);
  const code = FENCED_BLOCK_PATTERN.exec(text)?.[1].trim() || text;
  const header = HEADER_PATTERN.exec(code);
  const statements = (header ? code.slice(header.index + header[0].length) : code)
    .split('\n')
    .map((line) => line.replace(POSITION_PATTERN, '').trim())
    .filter((line) => STATEMENT_PATTERN.test(line) && !DIRECTIVE_LINE_PATTERN.test(line))
    .map((line) => restoreLabelSyntax(line, labelTexts));
  return [`flowchart ${header?.[1].toUpperCase() ?? 'TD'}`, ...statements].join('\n  ');
}

/** Removes directives within lines and disables HTML, in a source that the parser cannot read. */
export function removeActiveSyntax(source: string): string {
  return source
    .replace(INLINE_DIRECTIVE_PATTERN, '')
    .replace(/<(?=[a-z/!%])/gi, '#60;')
    .replace(/`/g, '#96;');
}
