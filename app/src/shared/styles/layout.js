export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADIUS = { cell: 8, token: 12, card: 16, sheet: 24, pill: 999 };

export const GUTTER = SPACING.lg;

export const MIN_TOUCH_SIZE = 44;

/** Fills the width of a phone and stays a centered column on a tablet. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' };

export function getContentWidth(windowWidth) {
  return Math.min(windowWidth, CONTENT_COLUMN.maxWidth);
}

export const PRESSED_STYLE = { opacity: 0.6 };
