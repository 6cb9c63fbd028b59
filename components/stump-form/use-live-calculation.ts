import { useWatch } from 'react-hook-form';

import { calculateStump, type Diameters } from '@/lib/calculation/calculate-stump';

import { useStumpForm } from './stump-form-context';

/** Calculates the form's stump during render. It returns null while `diameters` is null. */
export function useLiveCalculation(diameters: Diameters | null) {
  const { form, inventory } = useStumpForm();
  const [speciesGroup, overBark, qualityClass] = useWatch({
    control: form.control,
    name: ['speciesGroup', 'overBark', 'qualityClass'],
  });
  return (
    diameters && calculateStump({ ...diameters, speciesGroup, overBark, qualityClass }, inventory)
  );
}
