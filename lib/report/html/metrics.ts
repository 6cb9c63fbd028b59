/**
 * Sizes in CSS pixels, shared by the style sheet and the pagination. An A4 page is 794 × 1123 in
 * Chromium and about 744 × 1052 in WebKit, and the layout has to fit both.
 */
export const PAGE_HEIGHT = 1010;
export const PAGE_PADDING_TOP = 56;
export const PAGE_MARGIN_PERCENT = 6;
export const FOOTER_HEIGHT = 64;
export const CONTENT_HEIGHT = PAGE_HEIGHT - PAGE_PADDING_TOP - FOOTER_HEIGHT;
/** The width between the margins in WebKit, where the most text wraps. */
export const CONTENT_WIDTH = 650;

export interface TextStyle {
  fontSize: number;
  lineHeight: number;
}

export const BODY_TEXT: TextStyle = { fontSize: 11, lineHeight: 15 };
export const CELL_TEXT: TextStyle = { fontSize: 10.5, lineHeight: 14 };
export const COLUMN_HEADER_TEXT: TextStyle = { fontSize: 9.5, lineHeight: 13 };
export const TITLE_TEXT: TextStyle = { fontSize: 28, lineHeight: 36 };

/** One line, with the space above and below it. */
export const HEADING_HEIGHT = 54;
/** The space below a paragraph. */
export const BLOCK_GAP = 6;
export const CELL_PADDING_X = 4;
/** A table row's padding and rule. */
export const ROW_SPACING = 7;
