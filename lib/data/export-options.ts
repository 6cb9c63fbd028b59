import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { EXPORT_FORMATS, type ExportOptions } from '@/lib/report/report';

const STORAGE_KEY = 'exportOptions';
const DEFAULT_OPTIONS: ExportOptions = {
  format: 'pdf',
  includesPhotos: true,
  includesCoordinates: true,
};

const optionsSchema = z.object({
  format: z.enum(EXPORT_FORMATS),
  includesPhotos: z.boolean(),
  includesCoordinates: z.boolean(),
});

/** Resolves with the defaults if no valid options are stored. */
export function loadExportOptions(): Promise<ExportOptions> {
  return AsyncStorage.getItem(STORAGE_KEY)
    .then((json) => (json === null ? DEFAULT_OPTIONS : optionsSchema.parse(JSON.parse(json))))
    .catch(() => DEFAULT_OPTIONS);
}

/** Ignores a failure, which must not block the export itself. */
export function saveExportOptions(options: ExportOptions): void {
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(options)).catch(() => undefined);
}
