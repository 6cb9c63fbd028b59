import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconIllustration } from '@/components/ui/empty-state';
import { Column, layout } from '@/components/ui/layout';
import { QueryContent } from '@/components/ui/query-content';
import { Sheet } from '@/components/ui/sheet';
import { spacing } from '@/constants/theme';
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
  const { progress, startExport, cancelExport } = useInventoryExport(inventory.id, onClose);
  return (
    // It stays open after an export. On iOS the share sheet can still be presented from it, and
    // unmounting it then would leave an invisible modal that blocks all touches.
    <Sheet title={t('exporting.title')} onClose={progress ? cancelExport : onClose}>
      {totals.stumpCount === 0 ? (
        <Column gap="md" style={[layout.centered, styles.emptyState]}>
          <IconIllustration icon="file-text" />
          <AppText variant="heading" style={layout.centeredText}>
            {t('exporting.noStumps')}
          </AppText>
        </Column>
      ) : (
        <QueryContent query={query}>
          {(data) => <ExportForm {...data} progress={progress} onExport={startExport} />}
        </QueryContent>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ emptyState: { paddingVertical: spacing.xl } });
