import type { Ref } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { DiameterFields } from '@/components/calculation/diameter-fields';
import { Checkbox } from '@/components/ui/checkbox';
import type { InputHandle } from '@/components/ui/input-box';
import { Divider } from '@/components/ui/layout';
import { useLocalizer } from '@/lib/i18n/use-localizer';

import { useStumpForm } from './stump-form-context';
import { useDiameterFieldProps } from './use-diameter-field-props';

/** The diameters, their cross-section and the bark checkbox. */
export function MeasurementFields({ firstInputRef }: { firstInputRef: Ref<InputHandle> }) {
  const { t } = useLocalizer();
  const { form, initialValues } = useStumpForm();
  const diameterFieldProps = useDiameterFieldProps();
  const {
    field: { value: overBark, onChange: setOverBark },
  } = useController({ control: form.control, name: 'overBark' });

  return (
    <View>
      <DiameterFields
        {...diameterFieldProps}
        crossSection={{ overBark }}
        autoFocus={initialValues.d1Cm === ''}
        firstInputRef={firstInputRef}
      />
      <Checkbox label={t('stump.overBark')} isChecked={overBark} onChange={setOverBark} />
      <Divider />
    </View>
  );
}
