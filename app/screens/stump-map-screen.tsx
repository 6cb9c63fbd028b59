import { useState } from 'react';

import { MapView } from '@/components/map/map-view';
import { OfflineBanner } from '@/components/map/offline-banner';
import { PinCard } from '@/components/map/pin-card';
import { StumpListSheet } from '@/components/stump/stump-list-sheet';
import { useOpenStumpForm } from '@/components/stump/use-open-stump-form';
import { AppText } from '@/components/ui/app-text';
import { EmptyState, IconIllustration } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { QueryContent } from '@/components/ui/query-content';
import { Touchable } from '@/components/ui/touchable';
import { useStumpSummaries } from '@/lib/data/stumps';
import { isLocated, type MapPin } from '@/lib/geo/clustering';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { InventoryWithTable } from '@/lib/model/inventory';
import type { StumpSummary } from '@/lib/model/stump';

export function StumpMapScreen({ inventory }: { inventory: InventoryWithTable }) {
  return (
    <QueryContent query={useStumpSummaries(inventory.id)}>
      {(stumps) => (
        <>
          <OfflineBanner />
          <LocatedStumps stumps={stumps} inventory={inventory} />
          <UnlocatedStumps stumps={stumps} inventory={inventory} />
        </>
      )}
    </QueryContent>
  );
}

interface StumpsProps {
  /** All stumps of the inventory. */
  stumps: StumpSummary[];
  inventory: InventoryWithTable;
}

function LocatedStumps({ stumps, inventory }: StumpsProps) {
  const { t } = useLocalizer();
  const openStumpForm = useOpenStumpForm(inventory.id);
  const [selectedId, setSelectedId] = useState<string>();
  const [coincidentIds, setCoincidentIds] = useState<Set<string> | null>(null);
  const pins = stumps.filter(isLocated);
  const selectedPin = pins.find(({ id }) => id === selectedId) ?? null;

  function handlePinsPress(pressedPins: MapPin[]) {
    const ids = pressedPins.map(({ id }) => id);
    if (ids.length > 1) setCoincidentIds(new Set(ids));
    else setSelectedId(ids[0] === selectedId ? undefined : ids[0]);
  }

  if (pins.length === 0) {
    return (
      <EmptyState
        illustration={<IconIllustration icon="map-pin" />}
        title={t('map.emptyTitle')}
        message={t('map.emptyMessage')}
      />
    );
  }
  return (
    <>
      <MapView
        pins={pins}
        selectedPin={selectedPin}
        onPressPins={handlePinsPress}
        renderCard={() =>
          selectedPin && (
            <PinCard
              stump={selectedPin}
              inventory={inventory}
              onPress={() => openStumpForm(selectedPin.id)}
            />
          )
        }
      />
      {coincidentIds && (
        <StumpListSheet
          title={t('map.coincidentTitle', {
            stumps: t('common.stumpCount', { count: coincidentIds.size }),
          })}
          stumps={pins.filter(({ id }) => coincidentIds.has(id))}
          inventory={inventory}
          onPressStump={openStumpForm}
          onClose={() => setCoincidentIds(null)}
        />
      )}
    </>
  );
}

function UnlocatedStumps({ stumps, inventory }: StumpsProps) {
  const { t } = useLocalizer();
  const openStumpForm = useOpenStumpForm(inventory.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unlocatedStumps = stumps.filter(({ location }) => location === null);
  if (unlocatedStumps.length === 0) return null;

  const title = t('map.notLocated', { total: unlocatedStumps.length });
  return (
    <>
      <Touchable style={[layout.row, layout.pageMargin]} onPress={() => setIsSheetOpen(true)}>
        <AppText variant="row" style={layout.fill}>
          {title}
        </AppText>
        <Icon name="chevron-up" color="onSurface" />
      </Touchable>
      {isSheetOpen && (
        <StumpListSheet
          title={title}
          stumps={unlocatedStumps}
          inventory={inventory}
          onPressStump={openStumpForm}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
