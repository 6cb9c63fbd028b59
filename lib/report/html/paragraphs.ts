import { markup } from './markup';
import { BLOCK_GAP, CONTENT_WIDTH } from './metrics';
import type { Block } from './pagination';
import { estimateTextHeight } from './text-measurement';

export const LABEL_WIDTH_PERCENT = 18;
const TEXT_WIDTH = CONTENT_WIDTH * (1 - LABEL_WIDTH_PERCENT / 100);
const LABEL_WIDTH = CONTENT_WIDTH - TEXT_WIDTH - 2 * BLOCK_GAP;

/** Sets `label` beside `text`. Each line of `text` is a block, so a long note can span pages. */
export function buildLabelledParagraphs(label: string, text: string): Block[] {
  return text.split(/\s*[\r\n]\s*/).map((paragraph, index) => {
    const paragraphLabel = index === 0 ? label : '';
    const textHeight = Math.max(
      estimateTextHeight(paragraphLabel, LABEL_WIDTH),
      estimateTextHeight(paragraph, TEXT_WIDTH),
    );
    return {
      height: textHeight + BLOCK_GAP,
      content: markup`<div class="paragraph"><b>${paragraphLabel}</b><p>${paragraph}</p></div>`,
    };
  });
}
