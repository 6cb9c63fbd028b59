import { CrossSection } from '@/components/calculation/cross-section';
import { StumpList } from '@/components/stump/stump-list';
import { useOpenStumpForm } from '@/components/stump/use-open-stump-form';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-content';
import { useStumpSummaries } from '@/lib/data/stumps';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { InventoryWithTable } from '@/lib/model/inventory';

export function StumpListScreen({ inventory }: { inventory: InventoryWithTable }) {
  const { t } = useLocalizer();
  const openStumpForm = useOpenStumpForm(inventory.id);

  return (
    <QueryContent query={useStumpSummaries(inventory.id)}>
      {(stumps) =>
        stumps.length > 0 ? (
          <StumpList stumps={stumps} inventory={inventory} onPressStump={openStumpForm} />
        ) : (
          <EmptyState
            illustration={<CrossSection size={96} />}
            title={t('inventory.noStumpsTitle')}
            message={t('inventory.noStumpsMessage')}
          />
        )
      }
    </QueryContent>
  );
}
