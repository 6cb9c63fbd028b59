import { Message } from '@/components/ui/message';
import { QueryContent } from '@/components/ui/query-content';
import { Sheet } from '@/components/ui/sheet';
import { useExportFormData, useInventoryExport } from '@/lib/data/exports';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { InventorySummary } from '@/lib/model/inventory';

import { ExportForm } from './export-form';

interface ExportSheetProps {
  summary: InventorySummary;
  onClose: () => void;
}

export function ExportSheet({ summary: { inventory, totals }, onClose }: ExportSheetProps) {
  const { t } = useLocalizer();
  const query = useExportFormData(inventory.id);
  const { progress, start, cancel } = useInventoryExport(inventory.id);
  return (
    // It stays open until the export settles, because Android rejects a second pending share.
    <Sheet title={t('exporting.title')} onClose={progress ? cancel : onClose}>
      {totals.stumpCount === 0 ? (
        <Message severity="warning" text={t('exporting.noStumps')} />
      ) : (
        <QueryContent query={query}>
          {(data) => (
            <ExportForm
              {...data}
              progress={progress}
              onExport={(options) => start(options).then(onClose)}
            />
          )}
        </QueryContent>
      )}
    </Sheet>
  );
}
