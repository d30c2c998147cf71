import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeContext';

const PAGE_VIEW_BOX = '0 0 100 140';

/** Decorative, and not a valid code. */
const QR_MODULE_ROWS = [
  '#####.#.#####',
  '#...#...#...#',
  '#.#.#.#.#.#.#',
  '#...#.#.#...#',
  '#####...#####',
  '......#......',
  '#.##.###.#.##',
  '.....#..##.#.',
  '#####.##.#..#',
  '#...#..###.##',
  '#.#.#.#..##..',
  '#...#.##.#.##',
  '#####.#.###.#',
];
const QR_CODE_PATH = QR_MODULE_ROWS.flatMap((row, y) =>
  Array.from(row, (module, x) => (module === '#' ? `M${x} ${y}h1v1h-1z` : '')),
).join('');

/** Each horizontal segment of these paths stands for a line of text. */
const INVOICE_PATHS = {
  sender: 'M20 14h28',
  headings: 'M11 42h38 M11 86h12 M75 86h14 M11 102h26',
  body:
    'M11 24h22 M11 28h26 M11 32h16 M69 24h20 M62 28h27 M66 32h23 M11 49h78 M11 53h60 ' +
    'M11 63h26 M79 63h10 M11 70h21 M80 70h9 M11 77h15 M79 77h10 ' +
    'M11 108h22 M11 113h42 M11 118h32 M11 131h46',
  rules: 'M10 66.5h80 M10 73.5h80 M10 81h80',
};
const LETTER_PATH =
  'M11 16h50 M11 28h78 M11 34h74 M11 40h78 M11 46h70 M11 58h78 M11 64h76 M11 70h78 ' +
  'M11 76h72 M11 88h78 M11 94h75 M11 100h78';

export function InvoiceDrawing(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={PAGE_VIEW_BOX}>
      <Circle cx={13} cy={14} r={3} fill={colors.primary} />
      <G stroke={colors.onPaper} strokeLinecap="round">
        <Path d={INVOICE_PATHS.sender} stroke={colors.primary} strokeWidth={3} />
        <Path d={INVOICE_PATHS.headings} strokeWidth={2.4} strokeOpacity={0.8} />
        <Path d={INVOICE_PATHS.body} strokeWidth={1.7} strokeOpacity={0.22} />
        <Path d={INVOICE_PATHS.rules} strokeWidth={0.4} strokeOpacity={0.18} />
      </G>
      <Path
        d={QR_CODE_PATH}
        transform="translate(70.5 100) scale(1.5)"
        fill={colors.onPaper}
        fillOpacity={0.85}
      />
    </Svg>
  );
}

export function LetterDrawing(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={PAGE_VIEW_BOX}>
      <Path
        d={LETTER_PATH}
        stroke={colors.onPaper}
        strokeWidth={1.7}
        strokeOpacity={0.18}
        strokeLinecap="round"
      />
    </Svg>
  );
}
