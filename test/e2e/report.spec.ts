import { expect, test } from '@playwright/test';
import { PDFDocument, PDFName } from 'pdf-lib';

import { createLimitsDataset } from '@/dev/datasets/datasets';
import { createRandomStumps } from '@/dev/datasets/random-stumps';
import { createRandomGenerator } from '@/dev/random';
import { LANGUAGES } from '@/lib/i18n/language';
import { PAGE_HEIGHT } from '@/lib/report/html/metrics';
import { mergePdfDocuments } from '@/lib/report/merge-pdf';
import { buildReport, renderReport } from '@/test/report-builder';
import { BOTH_TABLES } from '@/test/tables';

const WEBKIT_PAGE_SIZE = { width: 744, height: 1052 };
const random = createRandomGenerator(1);
const LONG_NOTES = [
  'W'.repeat(1000),
  '🌲'.repeat(1000),
  'a\n'.repeat(500),
  'MMMMMMMMMMMM '.repeat(76),
];
const INVENTORIES = [
  ...[1, 40, 500].map((stumpCount) => ({ stumps: createRandomStumps(random, stumpCount) })),
  ...createLimitsDataset(random),
  { name: 'W'.repeat(80), stumps: LONG_NOTES.map((notes) => ({ notes })) },
];

for (const { tableName, table } of BOTH_TABLES) {
  for (const language of LANGUAGES) {
    test(`no page overflows with the ${tableName} in language ${language}`, async ({ page }) => {
      await page.setViewportSize(WEBKIT_PAGE_SIZE);
      for (const inventory of INVENTORIES) {
        const functionalType = table.functionalTypes[0].code;
        const [html] = await renderReport(buildReport({ ...inventory, table, functionalType }), {
          language,
        });
        await page.setContent(html);
        const heights = await page
          .locator('.page')
          .evaluateAll((pages) => pages.map((element) => element.scrollHeight));
        expect(new Set(heights)).toEqual(new Set([PAGE_HEIGHT]));
      }
    });
  }
}

test('a report merged from batches has its 45 photos, four to a page', async ({ page }) => {
  const readPrintCopy = (path) =>
    page.evaluate((text) => {
      const canvas = document.createElement('canvas');
      Object.assign(canvas.getContext('2d'), { fillStyle: 'white' }).fillText(text, 10, 50);
      return canvas.toDataURL('image/jpeg');
    }, path);
  const documents = await renderReport(buildReport({ photos: Array(45).fill({}) }), {
    readPrintCopy,
  });

  const bytes = await mergePdfDocuments(
    documents.map((html) => async () => {
      await page.setContent(html);
      return page.pdf({ preferCSSPageSize: true });
    }),
  );

  const imageCounts = (await PDFDocument.load(bytes))
    .getPages()
    .map(({ node }) => node.Resources().lookup(PDFName.of('XObject'))?.keys().length ?? 0);
  const textPageCount = documents[0].split('class="page"').length - 1;
  expect(imageCounts).toEqual([...Array(textPageCount).fill(0), ...Array(11).fill(4), 1]);
});
