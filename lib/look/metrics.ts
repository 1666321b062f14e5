/** Around a screen. */
export const GUTTER = 16;
/** Between cards. */
export const GAP = 12;
export const RADIUS = 20;
/** The least that a thumb can hit. */
export const TARGET = 44;
/** In a wide window the app is a centred column of this width. */
export const COLUMN_WIDTH = 460;
export const HEADER_HEIGHT = 52;
/** How far text follows the system's size where the layout cannot grow with it. */
export const TIGHT_TEXT_SCALE = 1.3;
export const MAX_TEXT_SCALE = 2;
