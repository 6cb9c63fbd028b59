import { useAppNavigation } from '@/lib/navigation/routes';

/** Returns a function that opens the form of a saved stump, or of a new stump for null. */
export function useOpenStumpForm(inventoryId: string) {
  const navigation = useAppNavigation();
  return (stumpId: string | null) => navigation.navigate('StumpEditor', { inventoryId, stumpId });
}
