import type { InventoryDetail } from '@/lib/model/inventory';
import type { InventoryPhoto } from '@/lib/model/photo';
import type { Stump } from '@/lib/model/stump';

export const EXPORT_FORMATS = ['pdf', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** About 0.1 m. */
export const EXPORTED_COORDINATE_DECIMAL_PLACES = 6;

export interface ExportOptions {
  format: ExportFormat;
  /** Applies to the PDF only. */
  includesPhotos: boolean;
  includesCoordinates: boolean;
}

/** The stored records and figures that both export formats render. */
export interface Report extends InventoryDetail {
  /** Ordered by number. */
  stumps: Stump[];
  /** Ordered by stump number, then by the time taken. */
  photos: ReportPhoto[];
  inspectorName: string | null;
  /** Milliseconds since the Unix epoch. */
  generatedAt: number;
}

export type ReportPhoto = Pick<InventoryPhoto, 'filePath' | 'stumpNumber' | 'takenAt' | 'caption'>;
