import { useWatch } from 'react-hook-form';

import { calculateStump } from '@/lib/calculation/calculate-stump';

import { useStumpForm } from './stump-form-context';
import { useDiameterFieldProps } from './use-diameter-field-props';

/** Calculates the form's stump during render. It returns null while a diameter is invalid. */
export function useLiveCalculation() {
  const { form, inventory } = useStumpForm();
  const { diameters } = useDiameterFieldProps().validation;
  const [speciesGroup, overBark, qualityClass] = useWatch({
    control: form.control,
    name: ['speciesGroup', 'overBark', 'qualityClass'],
  });
  return (
    diameters && calculateStump({ ...diameters, speciesGroup, overBark, qualityClass }, inventory)
  );
}
