import { useShowDialog } from '@/components/ui/dialog';
import { GroupedList, ListItem } from '@/components/ui/grouped-list';
import { Message } from '@/components/ui/message';
import { usePreviewTotals } from '@/lib/data/inventories';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import { hasValuationChanged, type InventorySummary, type Valuation } from '@/lib/model/inventory';

import { VolumeAndValue } from './volume-and-value';

/** Returns a function that resolves with true if `valuation` changes no stump or is confirmed. */
export function useConfirmRecalculation({ inventory, totals }: InventorySummary) {
  const { t } = useLocalizer();
  const showDialog = useShowDialog();
  const previewTotals = usePreviewTotals(inventory.id);

  return async (valuation: Valuation): Promise<boolean> => {
    if (totals.stumpCount === 0 || !hasValuationChanged(inventory, valuation)) return true;

    const newTotals = await previewTotals(valuation);
    const choice = await showDialog({
      title: t('inventory.recalculation.title', {
        stumps: t('common.stumpCount', { count: totals.stumpCount }),
      }),
      message: t('inventory.recalculation.message'),
      details: (
        <>
          <GroupedList>
            <ListItem title={t('inventory.recalculation.before')}>
              <VolumeAndValue figures={totals} valuation={inventory} />
            </ListItem>
            <ListItem title={t('inventory.recalculation.after')}>
              <VolumeAndValue figures={newTotals} valuation={valuation} />
            </ListItem>
          </GroupedList>
          {valuation.currency !== inventory.currency && (
            <Message severity="warning" text={t('inventory.recalculation.currencyNotConverted')} />
          )}
        </>
      ),
      actions: [{ id: 'recalculate', label: t('inventory.recalculation.confirm') }],
    });
    return choice === 'recalculate';
  };
}
