import { ParseSpeeds, PDFDocument } from 'pdf-lib';

// By default pdf-lib yields through timers, which Android pauses while the app is in the background.
const LOAD_OPTIONS = { parseSpeed: ParseSpeeds.Fastest };
const SAVE_OPTIONS = { objectsPerTick: Infinity, useObjectStreams: false };

/** Calls `printers` one at a time and appends the pages of each document to the first. */
export async function mergePdfDocuments(
  printers: (() => Promise<Uint8Array>)[],
): Promise<Uint8Array> {
  const [printFirst, ...otherPrinters] = printers;
  if (!printFirst) throw new Error('Expected at least one entry in printers');
  if (otherPrinters.length === 0) return printFirst();

  const merged = await PDFDocument.load(await printFirst(), LOAD_OPTIONS);
  for (const print of otherPrinters) {
    const source = await PDFDocument.load(await print(), LOAD_OPTIONS);
    for (const page of await merged.copyPages(source, source.getPageIndices()))
      merged.addPage(page);
  }
  return merged.save(SAVE_OPTIONS);
}
