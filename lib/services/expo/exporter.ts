import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import pTimeout from 'p-timeout';

import { mergePdfDocuments } from '@/lib/report/merge-pdf';
import type { Exporter } from '@/lib/services/exporter';

import { deleteIfExists, runWithDiskSpaceCheck } from './files';

const EXPORT_DIRECTORY = 'exports';
/** Where expo-print writes, inside the cache directory. */
const PRINT_DIRECTORY = 'Print';
const PRINT_TIMEOUT_MS = 120_000;
const A4_SIZE_PT = { width: 595, height: 842 };
const CSV_TYPE = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
const PDF_TYPE = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };

export const expoExporter: Exporter = {
  shareCsv: (fileName, text) => shareFile(fileName, new TextEncoder().encode(text), CSV_TYPE),

  async sharePdf(fileName, batches, signal) {
    const printers = batches.map((buildHtml) => async () => printHtml(await buildHtml()));
    const bytes = await runWithDiskSpaceCheck(() => mergePdfDocuments(printers));
    if (!signal.aborted) await shareFile(fileName, bytes, PDF_TYPE);
  },

  deleteOldExports() {
    deleteCacheDirectory(EXPORT_DIRECTORY);
    deleteCacheDirectory(PRINT_DIRECTORY);
  },
};

async function printHtml(html: string): Promise<Uint8Array> {
  try {
    // `textZoom` keeps Android's text size setting from changing the pagination.
    const { uri } = await pTimeout(printToFileAsync({ html, ...A4_SIZE_PT, textZoom: 100 }), {
      milliseconds: PRINT_TIMEOUT_MS,
    });
    // iOS resolves without a uri when it cannot write the file.
    if (!uri) throw new Error('printToFileAsync resolved without a uri');
    return await new File(uri).bytes();
  } finally {
    deleteCacheDirectory(PRINT_DIRECTORY);
  }
}

async function shareFile(fileName: string, bytes: Uint8Array, options: SharingOptions) {
  // Each export has its own directory, so it never replaces a file that a receiver is reading.
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY, randomUUID());
  const file = new File(directory, fileName);
  try {
    await runWithDiskSpaceCheck(() => {
      directory.create({ intermediates: true });
      file.write(bytes);
      // Android can return from a partial write without an error.
      if (file.size !== bytes.length)
        throw new Error(`Wrote ${file.size} of ${bytes.length} bytes`);
    }, bytes.length);
    await shareAsync(file.uri, options);
  } catch (error) {
    deleteIfExists(directory);
    throw error;
  }
}

function deleteCacheDirectory(name: string): void {
  deleteIfExists(new Directory(Paths.cache, name));
}
