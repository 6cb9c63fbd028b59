import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import type { StumpFormValues } from '@/lib/forms/stump-form';

import { useStumpForm } from './stump-form-context';

/** Like `useWatch`, but a keystroke does not re-render a screen that another one covers. */
export function useVisibleValue<Name extends keyof StumpFormValues>(
  name: Name,
): StumpFormValues[Name] {
  const { form } = useStumpForm();
  const isFocused = useIsFocused();

  function subscribeToValue(callback: () => void) {
    if (!isFocused) return () => undefined;
    return form.subscribe({ name, formState: { values: true }, callback });
  }

  return useSyncExternalStore(subscribeToValue, () => form.getValues()[name]);
}
