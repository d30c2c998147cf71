/** The stroke colors. They end up in the photo, so they are the same in both themes. */
export const MARKUP_COLORS = {
  red: '#EF4444',
  yellow: '#FACC15',
  green: '#22C55E',
  blue: '#3B82F6',
  purple: '#A855F7',
  black: '#000000',
  white: '#FFFFFF',
};
