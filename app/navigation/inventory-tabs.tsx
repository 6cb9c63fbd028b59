import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { StumpListScreen } from '@/app/screens/stump-list-screen';
import { InventoryTabBar } from '@/components/inventory/inventory-tab-bar';
import { useOpenStumpForm } from '@/components/stump/use-open-stump-form';
import type { InventoryWithTable } from '@/lib/model/inventory';
import type { InventoryTabParams } from '@/lib/navigation/routes';

const Tab = createBottomTabNavigator<InventoryTabParams>();

export function InventoryTabs({ inventory }: { inventory: InventoryWithTable }) {
  const openStumpForm = useOpenStumpForm(inventory.id);
  return (
    <Tab.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => (
        <InventoryTabBar {...tabBarProps} onAddStump={() => openStumpForm(null)} />
      )}
    >
      <Tab.Screen name="List">{() => <StumpListScreen inventory={inventory} />}</Tab.Screen>
    </Tab.Navigator>
  );
}
