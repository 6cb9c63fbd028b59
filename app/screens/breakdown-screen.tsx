import { useWatch } from 'react-hook-form';

import { Breakdown } from '@/components/calculation/breakdown';
import { DiameterFields } from '@/components/calculation/diameter-fields';
import { useStumpForm } from '@/components/stump-form/stump-form-context';
import { useDiameterFieldProps } from '@/components/stump-form/use-diameter-field-props';
import { useLiveCalculation } from '@/components/stump-form/use-live-calculation';
import { Button } from '@/components/ui/button';
import { ScrollScreen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { ScreenProps } from '@/lib/navigation/routes';

export function BreakdownScreen({ navigation }: ScreenProps<'Breakdown'>) {
  const { t } = useLocalizer();
  const { version } = useStumpForm().inventory.coefficientTable;
  return (
    <ScrollScreen gap="md" header={<ScreenHeader title={t('calculation.title')} exit="done" />}>
      <LiveBreakdown />
      <Button
        variant="outlined"
        icon="book-open"
        label={t('calculation.viewTable')}
        onPress={() => navigation.navigate('CoefficientTable', { version })}
      />
    </ScrollScreen>
  );
}

/** The only part of the screen that a keystroke re-renders. */
function LiveBreakdown() {
  const { t } = useLocalizer();
  const { form, inventory } = useStumpForm();
  const speciesGroup = useWatch({ control: form.control, name: 'speciesGroup' });
  const diameterFieldProps = useDiameterFieldProps();
  const calculation = useLiveCalculation(diameterFieldProps.validation.diameters);
  return (
    <>
      <DiameterFields {...diameterFieldProps} />
      <Breakdown
        table={inventory.coefficientTable}
        speciesGroup={speciesGroup}
        currency={inventory.currency}
        calculation={calculation}
        emptyMessage={t('calculation.enterDiameters')}
      />
    </>
  );
}
