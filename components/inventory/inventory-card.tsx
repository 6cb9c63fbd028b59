import { useRecyclingState } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { DraftLabel } from '@/components/stump/draft-banner';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Divider, layout, Row, useSurfaceStyles } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { createStyleHook } from '@/components/ui/use-theme';
import { CORNER_RADIUS, spacing } from '@/constants/theme';
import { useDraft } from '@/lib/data/drafts';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { InventorySummary } from '@/lib/model/inventory';
import { useAppNavigation } from '@/lib/navigation/routes';

import { InventorySubtitle } from './inventory-subtitle';
import { InventoryTotals } from './inventory-totals';
import { useInventoryDeletion } from './use-inventory-deletion';

/** An inventory on the home screen. A tap opens it, and a swipe to the left reveals Delete. */
export function InventoryCard({ summary }: { summary: InventorySummary }) {
  const { inventory, totals } = summary;
  const { t } = useLocalizer();
  const styles = useStyles();
  const surfaces = useSurfaceStyles();
  const navigation = useAppNavigation();
  const confirmAndDelete = useInventoryDeletion(summary);
  const draft = useDraft(inventory.id);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [inventory.id]);

  // FlashList recycles this component for other inventories, which must not appear swiped.
  useEffect(() => swipeableRef.current?.reset(), [inventory.id]);

  function renderDeleteAction() {
    return (
      <Touchable
        aria-label={t('inventory.deletion.swipeAction', { name: inventory.name })}
        style={[layout.centered, styles.deleteAction]}
        onPress={() => {
          swipeableRef.current?.close();
          void confirmAndDelete();
        }}
      >
        <Icon name="trash-2" size={22} color="onPrimary" />
        <AppText variant="row" color="onPrimary">
          {t('common.delete')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.container}
      childrenContainerStyle={layout.pageMargin}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <Touchable
        disabled={isSwiped}
        style={[surfaces.card, surfaces.cardPadding, styles.card]}
        onPress={() => navigation.navigate('InventoryDetail', { inventoryId: inventory.id })}
      >
        <Row>
          <View style={layout.fill}>
            <AppText variant="heading" numberOfLines={3}>
              {inventory.name}
            </AppText>
            <InventorySubtitle inventory={inventory} />
          </View>
          <Icon name="chevron-right" color="onSurface" />
        </Row>
        {draft && <DraftLabel draft={draft} />}
        <Divider />
        <InventoryTotals inventory={inventory} totals={totals} variant="heading" />
      </Touchable>
    </Swipeable>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { marginBottom: spacing.md },
  card: { gap: spacing.md },
  deleteAction: {
    minWidth: 96,
    gap: spacing.xs,
    marginRight: spacing.page,
    paddingHorizontal: spacing.md,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.error,
  },
}));
