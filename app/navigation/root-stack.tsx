import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CoefficientTableScreen } from '@/app/screens/coefficient-table-screen';
import { CoefficientTablesScreen } from '@/app/screens/coefficient-tables-screen';
import { DefaultPriceScreen } from '@/app/screens/default-price-screen';
import { DiameterLimitsScreen } from '@/app/screens/diameter-limits-screen';
import { EditInventoryScreen } from '@/app/screens/edit-inventory-screen';
import { GalleryPhotoScreen } from '@/app/screens/gallery-photo-screen';
import { InspectorNameScreen } from '@/app/screens/inspector-name-screen';
import { InventoriesScreen } from '@/app/screens/inventories-screen';
import { InventoryDetailScreen } from '@/app/screens/inventory-detail-screen';
import { NewInventoryScreen } from '@/app/screens/new-inventory-screen';
import { SettingsScreen } from '@/app/screens/settings-screen';
import { TablePracticeScreen } from '@/app/screens/table-practice-screen';
import { useThemeColors } from '@/components/ui/use-theme';
import type { RootStackParams } from '@/lib/navigation/routes';

import { useStackScreenOptions } from './screen-options';
import { StumpEditorStack } from './stump-editor-stack';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootStack() {
  const { background } = useThemeColors();
  const screenOptions = useStackScreenOptions('simple_push');
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Inventories" component={InventoriesScreen} />
        <Stack.Screen name="NewInventory" component={NewInventoryScreen} />
        <Stack.Screen name="EditInventory" component={EditInventoryScreen} />
        <Stack.Screen name="InventoryDetail" component={InventoryDetailScreen} />
        <Stack.Screen name="StumpEditor" component={StumpEditorStack} />
        <Stack.Screen name="GalleryPhoto" component={GalleryPhotoScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="DefaultPrice" component={DefaultPriceScreen} />
        <Stack.Screen name="DiameterLimits" component={DiameterLimitsScreen} />
        <Stack.Screen name="InspectorName" component={InspectorNameScreen} />
        <Stack.Screen name="CoefficientTables" component={CoefficientTablesScreen} />
        <Stack.Screen name="CoefficientTable" component={CoefficientTableScreen} />
        <Stack.Screen name="TablePractice" component={TablePracticeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
