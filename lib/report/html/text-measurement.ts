/** Upper estimates of the size of text. The print view's fonts cannot be measured from the app. */
import { BODY_TEXT, type TextStyle } from './metrics';

const SPACE_WIDTH_EM = 0.3;
/** Applies to emoji and to any script that GLYPH_WIDTHS_EM lacks. */
const DEFAULT_WIDTH_EM = 1.4;
const GLYPH_WIDTHS_EM = new Map(
  Object.entries({
    " \u00a0.,:;'·iîjl": SPACE_WIDTH_EM,
    '!"()/-[]|³frtțIÎ': 0.46,
    aăâceksșvxyz: 0.57,
    '0123456789bdghnopqu': 0.63,
    '+×±<=>≤–?#&*_AĂÂBCDEFGHJKLNOPQRSȘTȚUVXYZ': 0.78,
    'mwMW%@': 1.05,
  }).flatMap(([glyphs, widthEm]) => [...glyphs].map((glyph) => [glyph, widthEm] as const)),
);

export function estimateTextWidth(text: string, { fontSize }: TextStyle): number {
  let widthEm = 0;
  for (const glyph of text) widthEm += GLYPH_WIDTHS_EM.get(glyph) ?? DEFAULT_WIDTH_EM;
  return widthEm * fontSize;
}

/** Wraps `text` at spaces, and inside a word that is wider than `width`. */
export function estimateTextHeight(text: string, width: number, style = BODY_TEXT): number {
  let lineCount = 0;
  let remainingWidth = -1;
  for (const word of text.split(/[ \t\r\n]+/)) {
    const wordWidth = estimateTextWidth(word, style);
    if (wordWidth > width) {
      // Each line of a broken word can end up to one glyph early.
      lineCount += Math.ceil(wordWidth / Math.max(width - DEFAULT_WIDTH_EM * style.fontSize, 1));
      remainingWidth = -1;
      continue;
    }
    if (wordWidth > remainingWidth) {
      lineCount += 1;
      remainingWidth = width;
    }
    remainingWidth -= wordWidth + SPACE_WIDTH_EM * style.fontSize;
  }
  return lineCount * style.lineHeight;
}
