import { useRef, useState } from 'react';

import { useLocalizer } from '@/lib/i18n/use-localizer';
import { buildCsv } from '@/lib/report/csv';
import { buildExportFileName } from '@/lib/report/file-name';
import { buildHtmlBatches, type HtmlBatch } from '@/lib/report/html/batches';
import type { ExportOptions, Report } from '@/lib/report/report';
import { useServices } from '@/lib/services/services-context';

import { loadExportOptions } from './export-options';
import { useSnapshotQuery } from './queries';
import { useRepositories } from './repositories-context';

export interface ExportFormData {
  initialOptions: ExportOptions;
  photoCount: number;
  hasInspectorName: boolean;
}

export function useExportFormData(inventoryId: string) {
  const { photoRepo, settingsRepo } = useRepositories();
  return useSnapshotQuery(async (): Promise<ExportFormData> => ({
    initialOptions: await loadExportOptions(),
    photoCount: await photoRepo.countInventoryPhotos(inventoryId),
    hasInspectorName: (await settingsRepo.getSettings()).inspectorName !== null,
  }));
}

export interface ExportProgress {
  /** From 0 to 1. */
  completedFraction: number;
  isCancelling: boolean;
}

interface InventoryExport {
  /** Null while no export is running. */
  progress: ExportProgress | null;
  startExport: (options: ExportOptions) => Promise<void>;
  /** Stops a running PDF export after its current batch. */
  cancelExport: () => void;
}

/** `onCancelled` is called once a cancelled export has stopped, so two exports never overlap. */
export function useInventoryExport(inventoryId: string, onCancelled: () => void): InventoryExport {
  const localizer = useLocalizer();
  const { exporter, photoStorage } = useServices();
  const { inventoryRepo, photoRepo, settingsRepo, stumpRepo } = useRepositories();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);

  /** Leaves out what the options exclude, so that no renderer can print it. */
  async function loadReport({
    includesCoordinates,
    includesPhotos,
  }: ExportOptions): Promise<Report> {
    const stumps = await stumpRepo.listStumps(inventoryId);
    return {
      ...(await inventoryRepo.getInventoryDetail(inventoryId)),
      stumps: includesCoordinates ? stumps : stumps.map((stump) => ({ ...stump, location: null })),
      photos: includesPhotos ? await photoRepo.listInventoryPhotos(inventoryId) : [],
      inspectorName: (await settingsRepo.getSettings()).inspectorName,
      generatedAt: Date.now(),
    };
  }

  function trackProgress(batches: HtmlBatch[], signal: AbortSignal): HtmlBatch[] {
    return batches.map((buildHtml, index) => () => {
      if (signal.aborted) throw new Error(`Export cancelled before batch ${index}`);
      setProgress({ completedFraction: (index + 1) / (batches.length + 1), isCancelling: false });
      return buildHtml();
    });
  }

  async function shareReport(options: ExportOptions, signal: AbortSignal): Promise<void> {
    const report = await loadReport(options);
    const fileName = buildExportFileName(report.inventory, options.format);
    if (options.format === 'csv') return exporter.shareCsv(fileName, buildCsv(report, localizer));
    const batches = buildHtmlBatches(report, localizer, photoStorage.readPrintCopy);
    return exporter.sharePdf(fileName, trackProgress(batches, signal), signal);
  }

  async function startExport(options: ExportOptions): Promise<void> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setProgress({ completedFraction: 0, isCancelling: false });
    await shareReport(options, signal)
      .catch((error: unknown) => {
        if (!signal.aborted) throw error;
      })
      .finally(() => setProgress(null));
    if (signal.aborted) onCancelled();
  }

  function cancelExport() {
    abortControllerRef.current?.abort();
    setProgress((current) => current && { ...current, isCancelling: true });
  }

  return { progress, startExport, cancelExport };
}
