export const TAB_BAR_HEIGHT = 64;

const MIN_BOTTOM_OFFSET = 16;
const TAB_BAR_CONTENT_GAP = 12;

/** Returns the distance from the screen's bottom edge to the tab bar, a footer or a sheet's content. */
export function getBottomOffset(bottomInset: number): number {
  return Math.max(bottomInset, MIN_BOTTOM_OFFSET);
}

/** Returns the bottom padding that keeps a tab screen's content above the floating tab bar. */
export function getTabBarClearance(bottomInset: number): number {
  return getBottomOffset(bottomInset) + TAB_BAR_HEIGHT + TAB_BAR_CONTENT_GAP;
}
