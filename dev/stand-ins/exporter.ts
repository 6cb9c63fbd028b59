import type { HtmlBatch } from '@/lib/report/html/batches';
import type { Exporter } from '@/lib/services/exporter';
import { StorageFullError } from '@/lib/services/storage-full-error';

import { PERFORMANCE_MARKS } from '@/dev/performance-marks';

export function createBrowserExporter({ isStorageFull }: { isStorageFull: boolean }): Exporter {
  const rejectExport = () => Promise.reject(new StorageFullError(0));
  return {
    shareCsv: isStorageFull ? rejectExport : downloadCsv,
    sharePdf: isStorageFull ? rejectExport : openForPrinting,
    deleteOldExports: () => undefined,
  };
}

function downloadCsv(fileName: string, text: string): Promise<void> {
  performance.mark(PERFORMANCE_MARKS.exportReady);
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  return Promise.resolve();
}

/** Opens the pages of all batches in a new tab, and prints it once its images have loaded. */
async function openForPrinting(
  fileName: string,
  batches: HtmlBatch[],
  signal: AbortSignal,
): Promise<void> {
  const sources: string[] = [];
  for (const buildHtml of batches) sources.push(await buildHtml());
  if (signal.aborted) return;
  performance.mark(PERFORMANCE_MARKS.exportReady);

  const [report, ...otherDocuments] = sources.map((html) =>
    new DOMParser().parseFromString(html, 'text/html'),
  );
  if (!report) throw new Error('Expected at least one entry in batches');
  for (const { body } of otherDocuments) report.body.append(...body.children);
  report.title = fileName;
  report.body.setAttribute('onload', 'print()');
  const file = new Blob(['<!doctype html>', report.documentElement.outerHTML], {
    type: 'text/html',
  });
  if (!window.open(URL.createObjectURL(file))) throw new Error('The browser blocked the new tab');
}
