/** The report is printed in batches, because Android limits one HTML document to about 15 MiB. */
import { chunk } from 'es-toolkit/array';

import type { Localizer } from '@/lib/i18n/localizer';
import type { Report } from '@/lib/report/report';

import { renderDocument } from './document';
import { buildMethodSections } from './method-sections';
import { paginateSections, type Page, type Section } from './pagination';
import { buildPhotoPage, PHOTOS_PER_PAGE, type PrintablePhoto } from './photo-page';
import { buildCoordinateTable, buildStumpNotesSection, buildStumpTable } from './stump-sections';
import { buildTitleSection } from './title-section';
import { buildLegalDamageTable, buildTotalsTable } from './totals-sections';
import { buildWorkedExample } from './worked-example';

const TEXT_PAGES_PER_BATCH = 100;
const PHOTO_PAGES_PER_BATCH = 5;

/** Builds one HTML document. It is called on demand, so one batch at a time is in memory. */
export type HtmlBatch = () => string | Promise<string>;

/** `readPrintCopy` resolves with a photo as a data URI, or with null if its file is missing. */
export function buildHtmlBatches(
  report: Report,
  localizer: Localizer,
  readPrintCopy: (filePath: string) => Promise<string | null>,
): HtmlBatch[] {
  const textPages = paginateSections(listSections(report, localizer));
  const reportPageCount = textPages.length + Math.ceil(report.photos.length / PHOTOS_PER_PAGE);

  function renderPages(pages: Page[], precedingPageCount: number): string {
    const inventoryName = report.inventory.name;
    const firstPageNumber = precedingPageCount + 1;
    return renderDocument({ inventoryName, pages, firstPageNumber, reportPageCount }, localizer);
  }

  const textBatches = chunk(textPages, TEXT_PAGES_PER_BATCH).map(
    (pages, batchIndex) => () => renderPages(pages, batchIndex * TEXT_PAGES_PER_BATCH),
  );
  const photoBatches = chunk(report.photos, PHOTO_PAGES_PER_BATCH * PHOTOS_PER_PAGE).map(
    (photos, batchIndex) => async () => {
      const printablePhotos: PrintablePhoto[] = [];
      // Sequential, because each read decodes a full-size bitmap.
      for (const photo of photos) {
        printablePhotos.push({ ...photo, dataUri: await readPrintCopy(photo.filePath) });
      }
      const pages = chunk(printablePhotos, PHOTOS_PER_PAGE).map((pagePhotos, pageIndex) =>
        buildPhotoPage(pagePhotos, batchIndex > 0 || pageIndex > 0, localizer),
      );
      return renderPages(pages, textPages.length + batchIndex * PHOTO_PAGES_PER_BATCH);
    },
  );
  return [...textBatches, ...photoBatches];
}

function listSections(report: Report, localizer: Localizer): Section[] {
  const [firstStump] = report.stumps;
  if (!firstStump) throw new Error(`Inventory "${report.inventory.id}" has no stumps to report`);
  return [
    buildTitleSection(report, localizer),
    buildStumpTable(report, localizer),
    buildTotalsTable(report, localizer),
    buildLegalDamageTable(report, localizer),
    buildCoordinateTable(report, localizer),
    buildStumpNotesSection(report, localizer),
    ...buildMethodSections(report, localizer),
    buildWorkedExample(firstStump, report.inventory, localizer),
  ];
}
