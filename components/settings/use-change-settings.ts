import { useShowWriteError } from '@/components/ui/write-error';
import { useUpdateSettings } from '@/lib/data/settings';
import type { Settings } from '@/lib/model/settings';

/** Returns a function that stores a setting that has no form, and reports a failure. */
export function useChangeSettings() {
  const { mutate: updateSettings } = useUpdateSettings();
  const showWriteError = useShowWriteError();
  return (changes: Partial<Settings>) => updateSettings(changes, { onError: showWriteError });
}
