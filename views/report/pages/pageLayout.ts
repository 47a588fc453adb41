/** A4 at 96 points per inch. The capture multiplies this by the phone's pixel density. */
export const PAGE_WIDTH = 794;
export const PAGE_HEIGHT = 1123;
export const PAGE_MARGIN = 52;

export const HEADER_HEIGHT = 84;
export const FOOTER_HEIGHT = 104;

export const BODY_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const BODY_HEIGHT = PAGE_HEIGHT - HEADER_HEIGHT - FOOTER_HEIGHT;
