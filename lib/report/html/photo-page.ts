import type { Localizer } from '@/lib/i18n/localizer';
import type { ReportPhoto } from '@/lib/report/report';

import { markup, type Markup } from './markup';
import { BODY_TEXT, CONTENT_HEIGHT, CONTENT_WIDTH, HEADING_HEIGHT } from './metrics';
import type { Page } from './pagination';
import { estimateTextHeight } from './text-measurement';

export const PHOTOS_PER_PAGE = 4;
export const FIGURE_HEIGHT = (CONTENT_HEIGHT - HEADING_HEIGHT) / 2;
export const FIGURE_WIDTH_PERCENT = 48.5;
/** The line with the stump number and the time, and the space around the caption. */
const FIGURE_SPACING = BODY_TEXT.lineHeight + 16;
/** Images are equally tall unless a caption needs more lines than this. */
const RESERVED_CAPTION_HEIGHT = 2 * BODY_TEXT.lineHeight;

export interface PrintablePhoto extends ReportPhoto {
  /** Null if the file is missing. */
  dataUri: string | null;
}

/** Lays out up to PHOTOS_PER_PAGE photos, uncropped, as a page of the appendix. */
export function buildPhotoPage(
  photos: PrintablePhoto[],
  isContinuation: boolean,
  localizer: Localizer,
): Page {
  const figures = photos.map((photo) => renderFigure(photo, localizer));
  const block = {
    height: 2 * FIGURE_HEIGHT,
    content: markup`<div class="photos">${figures}</div>`,
  };
  return [{ title: localizer.t('report.photoAppendix'), isContinuation, blocks: [block] }];
}

function renderFigure(
  { dataUri, stumpNumber, takenAt, caption }: PrintablePhoto,
  { t, formatZonedDateTime }: Localizer,
): Markup {
  const captionHeight = estimateTextHeight(
    caption ?? '',
    (CONTENT_WIDTH * FIGURE_WIDTH_PERCENT) / 100,
  );
  const imageHeight =
    FIGURE_HEIGHT - FIGURE_SPACING - Math.max(captionHeight, RESERVED_CAPTION_HEIGHT);
  const image = dataUri
    ? markup`<img src="${dataUri}" alt="">`
    : markup`<p class="missing">${t('photo.missing')}</p>`;
  return markup`<figure>
    <div style="height:${imageHeight}px">${image}</div>
    <figcaption>
      <p><b>${t('common.stumpTitle', { number: stumpNumber })}</b> · ${formatZonedDateTime(takenAt)}</p>
      <p>${caption}</p>
    </figcaption>
  </figure>`;
}
