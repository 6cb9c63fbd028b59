import { useWatch } from 'react-hook-form';

import { validateDiameters, type DiameterName } from '@/lib/calculation/diameter-validation';

import { useStumpForm } from './stump-form-context';

/** Returns the props that bind DiameterFields to the stump form. */
export function useDiameterFieldProps() {
  const { form, limits, savedStump } = useStumpForm();
  const [d1Cm, d2Cm] = useWatch({ control: form.control, name: ['d1Cm', 'd2Cm'] });
  const texts = { d1Cm, d2Cm };
  return {
    texts,
    limits,
    validation: validateDiameters(texts, limits, savedStump),
    onChangeText: (name: DiameterName, text: string) =>
      form.setValue(name, text, { shouldDirty: true }),
  };
}
