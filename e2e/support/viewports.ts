/** The tablet comes last, because its layout can remount a screen's components. */
export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 360, height: 640 },
  tablet: { width: 1180, height: 820 },
};
