const lightColors = {
  background: '#FFFFFF',
  surface: '#F8FAFC',
  surfaceVariant: '#F1F5F9',
  /** Cards, sheets and the tab bar. */
  card: '#FFFFFF',
  /** The area behind a page in an editor. */
  canvas: '#F1F5F9',
  border: '#E2E8F0',
  text: '#0F172A',
  /** Its contrast is below 4.5 on `surfaceVariant` and on the light `canvas`. */
  textSecondary: '#64748B',
  textDisabled: '#94A3B8',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  /** A button on a `primary` background. */
  primaryOverlay: 'rgba(255, 255, 255, 0.18)',
  accent: '#1D4ED8',
  accentContainer: '#DBEAFE',
  accentSurface: '#EFF6FF',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  success: '#047857',
  successContainer: '#D1FAE5',
  /** A fill under an `onPrimary` icon. */
  successFill: '#059669',
  error: '#B91C1C',
  errorContainer: '#FEE2E2',
  scrim: 'rgba(2, 6, 23, 0.55)',
  // Pages look like paper in both themes.
  paper: '#FFFFFF',
  paperBorder: '#E2E8F0',
  onPaper: '#0F172A',
  paperHighlight: 'rgba(37, 99, 235, 0.14)',
  redaction: '#000000',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  ...lightColors,
  background: '#0F172A',
  surface: '#1E293B',
  surfaceVariant: '#334155',
  card: '#1E293B',
  canvas: '#020617',
  border: '#334155',
  text: '#F1F5F9',
  textSecondary: '#94A3B8',
  textDisabled: '#64748B',
  accent: '#93C5FD',
  accentContainer: '#1E3A5F',
  accentSurface: '#172A4A',
  warning: '#FCD34D',
  warningContainer: '#453213',
  success: '#6EE7B7',
  successContainer: '#0F3D33',
  error: '#FCA5A5',
  errorContainer: '#4C1D24',
  scrim: 'rgba(2, 6, 23, 0.7)',
};

export const colorsByScheme = { light: lightColors, dark: darkColors };

/** The foreground and background of a badge, banner or icon tile. */
export const TONE_COLORS = {
  accent: { foreground: 'accent', background: 'accentContainer' },
  quiet: { foreground: 'accent', background: 'accentSurface' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  neutral: { foreground: 'text', background: 'surfaceVariant' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONE_COLORS;
