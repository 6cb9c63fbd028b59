import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type RootStackParams = {
  Inventories: undefined;
  NewInventory: undefined;
  EditInventory: { inventoryId: string };
  InventoryDetail: { inventoryId: string };
  /** A null `stumpId` opens a new stump. If the inventory has a draft, that opens instead. */
  StumpEditor: { inventoryId: string; stumpId: string | null };
  GalleryPhoto: { inventoryId: string; photoId: string };
  Settings: undefined;
  DefaultPrice: undefined;
  DiameterLimits: undefined;
  InspectorName: undefined;
  CoefficientTables: undefined;
  CoefficientTable: { version: string };
  TablePractice: { version: string };
};

/** The screens inside StumpEditor. They share one form. */
export type StumpEditorParams = {
  StumpForm: undefined;
  Breakdown: undefined;
  LocationPicker: undefined;
  Camera: undefined;
  FormPhoto: { photoId: string };
};

export type InventoryTabParams = {
  List: undefined;
  Map: undefined;
  Gallery: undefined;
};

/** An action that a nested navigator cannot handle passes to the root stack. */
type AllRouteParams = RootStackParams & StumpEditorParams;

export type ScreenProps<RouteName extends keyof AllRouteParams> = NativeStackScreenProps<
  AllRouteParams,
  RouteName
>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<AllRouteParams>>();
}
