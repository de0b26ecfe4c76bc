/** Vertical positions in points, from the top of the tab bar. */
export const TAB_BAR_LAYOUT = {
  iconTop: 13,
  labelTop: 40,
  labelBottom: 56,
  minBottomPadding: 10,
};

/** Tabs narrower than this use a smaller label. */
export const COMPACT_TAB_WIDTH = 92;

export const MAX_WAVE_WIDTH = 96;
