import { validateDiameters, type DiameterName } from '@/lib/calculation/diameter-validation';

import { useStumpForm } from './stump-form-context';
import { useVisibleValue } from './use-visible-value';

/** Returns the props that bind DiameterFields to the stump form. */
export function useDiameterFieldProps() {
  const { form, limits, savedStump } = useStumpForm();
  const texts = { d1Cm: useVisibleValue('d1Cm'), d2Cm: useVisibleValue('d2Cm') };
  return {
    texts,
    limits,
    validation: validateDiameters(texts, limits, savedStump),
    onChangeText: (name: DiameterName, text: string) =>
      form.setValue(name, text, { shouldDirty: true }),
  };
}
