import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PDFDocument } from 'pdf-lib';

import { StorageFullError } from '@/lib/services/storage-full-error';
import {
  contentsByUri,
  File,
  listFileUris,
  Paths,
  resetFileSystem,
} from '@/test/fakes/expo-file-system';

import { expoExporter } from './exporter';

jest.mock('expo-file-system', () => jest.requireActual('@/test/fakes/expo-file-system'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PRINT_URI = 'file:///cache/Print/output.pdf';

/** Prints one page, whose width is the number in `html`. */
async function printPage({ html }) {
  const document = await PDFDocument.create();
  document.addPage([Number(html), 842]);
  contentsByUri.set(PRINT_URI, await document.save());
  return { uri: PRINT_URI };
}

function sharePages(pageWidths, signal = new AbortController().signal) {
  return expoExporter.sharePdf(
    'a.pdf',
    pageWidths.map((width) => () => String(width)),
    signal,
  );
}

function readSharedFile() {
  return contentsByUri.get(shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  resetFileSystem();
  shareAsync.mockReset();
  printToFileAsync.mockReset().mockImplementation(printPage);
});

test('shares a CSV as UTF-8 under its file name', async () => {
  await expoExporter.shareCsv('a.csv', '\ufeffș');
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/a\.csv$/),
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
  expect([...readSharedFile()]).toEqual([0xef, 0xbb, 0xbf, 0xc8, 0x99]);
});

test('prints on A4 at a text zoom of 100', async () => {
  await sharePages([100]);
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '100',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('merges the batches in order', async () => {
  await sharePages([100, 200, 300]);
  const document = await PDFDocument.load(readSharedFile());
  expect(document.getPages().map((page) => page.getWidth())).toEqual([100, 200, 300]);
});

test('keeps a shared file until deleteOldExports', async () => {
  await sharePages([100]);
  expect(listFileUris()).toEqual([expect.stringMatching(/\/a\.pdf$/)]);
  expoExporter.deleteOldExports();
  expect(listFileUris()).toEqual([]);
});

test('shares nothing when it is aborted during the last batch', async () => {
  const controller = new AbortController();
  const completion = sharePages([100], controller.signal);
  controller.abort();
  await completion;
  expect(shareAsync).not.toHaveBeenCalled();
});

test('leaves no file when printing fails', async () => {
  printToFileAsync.mockImplementation(async () => {
    contentsByUri.set(PRINT_URI, new Uint8Array());
    throw new Error('Print failed');
  });
  await expect(sharePages([100])).rejects.toThrow('Print failed');
  expect(listFileUris()).toEqual([]);
});

test('rejects when printing never settles', async () => {
  jest.useFakeTimers();
  printToFileAsync.mockReturnValue(new Promise(() => undefined));
  const assertion = expect(sharePages([100])).rejects.toThrow('timed out');
  await jest.advanceTimersByTimeAsync(120_000);
  await assertion;
});

test('leaves no file when sharing fails', async () => {
  shareAsync.mockRejectedValue(new Error('Share failed'));
  await expect(sharePages([100])).rejects.toThrow('Share failed');
  expect(listFileUris()).toEqual([]);
});

test('leaves no file after a partial write', async () => {
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValueOnce(1).mockReturnValueOnce(1);
  await expect(expoExporter.shareCsv('a.csv', 'abc')).rejects.toThrow('Wrote 1 of 3 bytes');
  expect(listFileUris()).toEqual([]);
});

test('rejects with StorageFullError when space is low', async () => {
  Paths.availableDiskSpace = 1e6;
  await expect(expoExporter.shareCsv('a.csv', 'abc')).rejects.toThrow(StorageFullError);
});
