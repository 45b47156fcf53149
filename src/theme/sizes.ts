export const GUTTER = 20;
export const GAP = 12;
export const CARD_PADDING = 16;
export const CORNER = 12;
export const ROUND = 999;
export const TOUCH_TARGET = 44;
export const SHADOW = '0 1px 4px rgba(0, 0, 0, 0.16)';

/** Forms and text grow no wider than this on a tablet. */
export const READABLE_WIDTH = 600;
