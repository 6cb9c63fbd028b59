import type { HtmlBatch } from '@/lib/report/html/batches';

/**
 * Writes a file and opens the share sheet. Each call settles when the sheet closes. A failure leaves
 * no file, and is a StorageFullError if the disk is full.
 */
export interface Exporter {
  shareCsv: (fileName: string, text: string) => Promise<void>;
  /** Prints `batches` on A4 pages, in order, as one document. */
  sharePdf: (fileName: string, batches: HtmlBatch[]) => Promise<void>;
  /** Runs at launch, because a receiving app can read a file after the share sheet has closed. */
  deleteOldExports: () => void;
}
