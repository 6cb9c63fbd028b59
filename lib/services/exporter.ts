import type { HtmlBatch } from '@/lib/report/html/batches';

/**
 * Writes a file and opens the share sheet. A call resolves whether the user shares or cancels. A
 * failure leaves no file, and is a StorageFullError if the disk is full.
 */
export interface Exporter {
  shareCsv: (fileName: string, text: string) => Promise<void>;
  /** Prints `batches` on A4 pages, in order, as one document. It shares nothing after an abort. */
  sharePdf: (fileName: string, batches: HtmlBatch[], signal: AbortSignal) => Promise<void>;
  /** Runs at launch, because a receiving app can read a file after the share sheet has closed. */
  deleteOldExports: () => void;
}
