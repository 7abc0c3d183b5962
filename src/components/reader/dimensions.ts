export const HEADER_HEIGHT = 48;
/** The Listen panel has the same height, so that opening it does not reflow the page. */
export const FOOTER_HEIGHT = 56;

/** Text props that keep a label inside the fixed height of the header or the footer. */
export const BAR_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

/** Limits the growth of the fixed-height rows of the contents and the search results. */
export const MAX_ROW_FONT_SCALE = 1.6;
