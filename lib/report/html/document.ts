import type { Localizer } from '@/lib/i18n/localizer';

import { markup, type Markup } from './markup';
import type { Fragment, Page } from './pagination';
import { STYLE_SHEET } from './style-sheet';

interface DocumentContent {
  inventoryName: string;
  pages: Page[];
  /** The number that the first of `pages` has in the whole report. */
  firstPageNumber: number;
  reportPageCount: number;
}

/** Renders consecutive pages of a report as one HTML document. */
export function renderDocument(content: DocumentContent, localizer: Localizer): string {
  const { inventoryName, pages, firstPageNumber, reportPageCount } = content;
  const { t, language } = localizer;
  const renderedPages = pages.map(
    (page, index) => markup`<div class="page">
      <main>${page.map((fragment) => renderFragment(fragment, localizer))}</main>
      <footer>
        <div class="inventory-name">${inventoryName}</div>
        <div class="signature">${t('report.signature')}</div>
        <div class="page-number">${t('report.pageNumber', { page: firstPageNumber + index, total: reportPageCount })}</div>
      </footer>
    </div>`,
  );
  return markup`<!doctype html>
    <html lang="${language}">
      <head><meta charset="utf-8"><title>${inventoryName}</title><style>${STYLE_SHEET}</style></head>
      <body>${renderedPages}</body>
    </html>`.html;
}

function renderFragment(fragment: Fragment, { t }: Localizer): Markup {
  const { title, isContinuation, tableHeader, blocks } = fragment;
  const heading =
    title && markup`<h2>${title}${isContinuation && ` (${t('report.continued')})`}</h2>`;
  const body = blocks.map((block) => block.content);
  if (!tableHeader) return markup`${heading}${body}`;
  return markup`${heading}<table><thead>${tableHeader.content}</thead><tbody>${body}</tbody></table>`;
}
