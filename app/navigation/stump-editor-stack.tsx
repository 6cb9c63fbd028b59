import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BreakdownScreen } from '@/app/screens/breakdown-screen';
import { CameraScreen } from '@/app/screens/camera-screen';
import { FormPhotoScreen } from '@/app/screens/form-photo-screen';
import { LocationPickerScreen } from '@/app/screens/location-picker-screen';
import { StumpFormScreen } from '@/app/screens/stump-form-screen';
import { StumpFormProvider } from '@/components/stump-form/stump-form-context';
import { QueryScreen } from '@/components/ui/query-content';
import { useStumpFormData } from '@/lib/data/stump-form-data';
import type { ScreenProps, StumpEditorParams } from '@/lib/navigation/routes';

import { useStackScreenOptions } from './screen-options';

const Stack = createNativeStackNavigator<StumpEditorParams>();

export function StumpEditorStack({ route }: ScreenProps<'StumpEditor'>) {
  const screenOptions = useStackScreenOptions('slide_from_bottom');
  return (
    <QueryScreen query={useStumpFormData(route.params.inventoryId, route.params.stumpId)}>
      {(data) => (
        <StumpFormProvider data={data}>
          <Stack.Navigator screenOptions={screenOptions}>
            <Stack.Screen name="StumpForm" component={StumpFormScreen} />
            <Stack.Screen name="Breakdown" component={BreakdownScreen} />
            <Stack.Screen name="LocationPicker" component={LocationPickerScreen} />
            <Stack.Screen name="Camera" component={CameraScreen} />
            <Stack.Screen name="FormPhoto" component={FormPhotoScreen} />
          </Stack.Navigator>
        </StumpFormProvider>
      )}
    </QueryScreen>
  );
}
