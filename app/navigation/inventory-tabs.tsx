import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useWindowDimensions } from 'react-native';

import { GalleryScreen } from '@/app/screens/gallery-screen';
import { StumpListScreen } from '@/app/screens/stump-list-screen';
import { StumpMapScreen } from '@/app/screens/stump-map-screen';
import { CompactInventoryHeader, InventoryHeader } from '@/components/inventory/inventory-header';
import { InventoryTabBar } from '@/components/inventory/inventory-tab-bar';
import { DraftBanner } from '@/components/stump/draft-banner';
import { useOpenStumpForm } from '@/components/stump/use-open-stump-form';
import type { InventoryDetail } from '@/lib/model/inventory';
import type { InventoryTabParams } from '@/lib/navigation/routes';

/** In a lower window, in points at the default text size, the totals leave too little map. */
const MIN_HEIGHT_FOR_TOTALS_ON_MAP = 780;

const Tab = createBottomTabNavigator<InventoryTabParams>();

export function InventoryTabs({ detail }: { detail: InventoryDetail }) {
  const { inventory } = detail;
  const { height, fontScale } = useWindowDimensions();
  const isCompactHeight = height / fontScale < MIN_HEIGHT_FOR_TOTALS_ON_MAP;
  const openStumpForm = useOpenStumpForm(inventory.id);
  return (
    <Tab.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => (
        <>
          {isCompactHeight && state.routeNames[state.index] === 'Map' ? (
            <CompactInventoryHeader name={inventory.name} />
          ) : (
            <InventoryHeader detail={detail} />
          )}
          <DraftBanner inventoryId={inventory.id} />
          {children}
        </>
      )}
      tabBar={(tabBarProps) => (
        <InventoryTabBar {...tabBarProps} onAddStump={() => openStumpForm(null)} />
      )}
    >
      <Tab.Screen name="List">{() => <StumpListScreen inventory={inventory} />}</Tab.Screen>
      <Tab.Screen name="Map">{() => <StumpMapScreen inventory={inventory} />}</Tab.Screen>
      <Tab.Screen name="Gallery">{() => <GalleryScreen inventoryId={inventory.id} />}</Tab.Screen>
    </Tab.Navigator>
  );
}
