export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { page: 6, tile: 10, control: 12, panel: 16, sheet: 20, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;

/** Lists, forms and buttons stop growing at this width and are centered. */
const MAX_CONTENT_WIDTH = 640;

/** From this window width, editors show the page beside their controls. */
export const WIDE_LAYOUT_MIN_WIDTH = 768;

/** The width of the controls beside the page in that layout. */
export const SIDE_PANEL_WIDTH = 400;

export const shadows = {
  raised: '0 1px 3px rgba(15, 23, 42, 0.14)',
  floating: '0 12px 28px rgba(15, 23, 42, 0.16)',
  primary: '0 6px 14px rgba(37, 99, 235, 0.35)',
};

/** Centers a column of content and limits its width. */
export const contentColumn = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;

/** Takes the remaining height, also inside a ScrollView, and centers its children. */
export const centeredContent = {
  flexGrow: 1,
  alignItems: 'center',
  justifyContent: 'center',
} as const;
