import { themeColors } from '@/constants/theme';

import type { Markup } from './markup';
import {
  BLOCK_GAP,
  BODY_TEXT,
  CELL_PADDING_X,
  CELL_TEXT,
  COLUMN_HEADER_TEXT,
  FOOTER_HEIGHT,
  HEADING_HEIGHT,
  PAGE_HEIGHT,
  PAGE_MARGIN_PERCENT,
  PAGE_PADDING_TOP,
  TITLE_TEXT,
  type TextStyle,
} from './metrics';
import { LABEL_WIDTH_PERCENT } from './paragraphs';
import { FIGURE_HEIGHT, FIGURE_WIDTH_PERCENT } from './photo-page';
import { STEP_WIDTH_PERCENTS } from './worked-example';

const { onSurface, onSurfaceVariant, primary, outline, wood, growthRing } = themeColors.light;
// The print view cannot load the app's fonts. These are installed on Android and iOS.
const SERIF = "'Noto Serif', Charter, serif";
const SANS = 'Roboto, -apple-system, Helvetica, Arial, sans-serif';
/** Darker than the app's divider, so that it survives a photocopier. */
const HAIRLINE = '1px solid #C4C0B2';

function formatFontSize({ fontSize, lineHeight }: TextStyle): string {
  return `${fontSize}px/${lineHeight}px`;
}

export const STYLE_SHEET: Markup = {
  html: `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; min-width: 0; }
body { font: ${formatFontSize(BODY_TEXT)} ${SANS}; color: ${onSurface};
  overflow-wrap: break-word; -webkit-text-size-adjust: none; }
b { font-weight: 600; }

.page { display: flex; flex-direction: column; min-height: ${PAGE_HEIGHT}px;
  padding: ${PAGE_PADDING_TOP}px ${PAGE_MARGIN_PERCENT}% 0; }
.page + .page { page-break-before: always; }
main { flex: 1 0 auto; }
footer { display: flex; align-items: flex-end; height: ${FOOTER_HEIGHT}px; font-size: 10px;
  line-height: 13px; color: ${onSurfaceVariant}; }
.inventory-name { width: 46%; padding-right: 16px; }
.signature { width: 35%; border-bottom: 1px solid ${onSurface}; }
.page-number { width: 19%; text-align: right; }

header { display: flex; justify-content: space-between; align-items: center; margin-bottom: 14px;
  padding-bottom: 12px; border-bottom: 2px solid ${primary}; }
header svg { flex: none; width: 56px; height: 56px; margin-left: 24px; }
.bark { fill: ${wood}; stroke: ${primary}; stroke-width: 4; }
.rings { fill: none; stroke: ${growthRing}; stroke-width: 1.6; }
h1 { font: 700 ${formatFontSize(TITLE_TEXT)} ${SERIF}; }
h2 { height: ${HEADING_HEIGHT}px; padding-top: 26px; font: 700 15px/22px ${SERIF}; color: ${primary}; }
h2:first-child { height: ${HEADING_HEIGHT - 26}px; padding-top: 0; }
.caption { font-size: 9px; font-weight: 600; letter-spacing: 0.9px; text-transform: uppercase;
  color: ${onSurfaceVariant}; }
.fields { display: flex; }
.fields > div { width: 33.33%; padding: 0 16px 10px 0; }

.paragraph { display: flex; padding-bottom: ${BLOCK_GAP}px; }
.paragraph > b { flex: none; width: ${LABEL_WIDTH_PERCENT}%; padding-right: ${BLOCK_GAP}px; }

table { width: 100%; table-layout: fixed; border-spacing: 0; font: ${formatFontSize(CELL_TEXT)} ${SANS};
  font-variant-numeric: tabular-nums; }
th, td { padding: 0 ${CELL_PADDING_X}px; text-align: right; }
th { padding-bottom: 4px; font: 600 ${formatFontSize(COLUMN_HEADER_TEXT)} ${SANS};
  vertical-align: top; border-bottom: 1px solid ${onSurface}; }
th small { display: block; font-weight: 400; color: ${onSurfaceVariant}; }
td { border-bottom: ${HAIRLINE}; }
.text { text-align: left; }
.text:first-child { padding-left: 0; }
.total td { font-weight: 700; border-bottom: 3px double ${onSurface}; }

.step { display: flex; padding: 5px 0; border-top: ${HAIRLINE}; }
.step > :first-child { width: ${STEP_WIDTH_PERCENTS.title}%; padding-right: 8px; }
.step > div { width: ${STEP_WIDTH_PERCENTS.lines}%; }
.step > :last-child { width: ${STEP_WIDTH_PERCENTS.result}%; padding: 0 ${CELL_PADDING_X}px; text-align: right; }

.photos { display: flex; flex-wrap: wrap; justify-content: space-between; }
figure { width: ${FIGURE_WIDTH_PERCENT}%; height: ${FIGURE_HEIGHT}px; }
figcaption { padding-top: 6px; }
img { display: block; width: 100%; height: 100%; object-fit: contain; object-position: left bottom; }
.missing { display: flex; align-items: center; justify-content: center; height: 100%;
  border: 1px dashed ${outline}; }
`,
};
