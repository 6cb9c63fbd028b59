import { useState } from 'react';

import { Breakdown } from '@/components/calculation/breakdown';
import { DiameterFields } from '@/components/calculation/diameter-fields';
import {
  FunctionalTypePicker,
  QualityPicker,
  SpeciesPicker,
} from '@/components/calculation/parameter-pickers';
import { StumpKeyFigures } from '@/components/calculation/stump-key-figures';
import { AppText } from '@/components/ui/app-text';
import { Checkbox } from '@/components/ui/checkbox';
import { Field } from '@/components/ui/field';
import { InputBox } from '@/components/ui/input-box';
import { Divider } from '@/components/ui/layout';
import { QueryScreen } from '@/components/ui/query-content';
import { ScrollScreen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { calculateStump, type StumpMeasurement } from '@/lib/calculation/calculate-stump';
import { validateDiameters } from '@/lib/calculation/diameter-validation';
import { calculateSampleStump } from '@/lib/calculation/sample-stump';
import { useSettingsSnapshot, type SettingsWithTable } from '@/lib/data/settings';
import { createPriceSchema } from '@/lib/forms/field-schemas';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { ScreenProps } from '@/lib/navigation/routes';

export function TablePracticeScreen({ route }: ScreenProps<'TablePractice'>) {
  return (
    <QueryScreen query={useSettingsSnapshot(route.params.version)}>
      {(data) => <TablePractice {...data} />}
    </QueryScreen>
  );
}

/** The breakdown with its own inputs. It writes nothing. */
function TablePractice({ settings, table }: SettingsWithTable) {
  const localizer = useLocalizer();
  const { t, formatDecimalInput } = localizer;
  const [sample] = useState(() => calculateSampleStump(table, settings));
  const [measurement, setMeasurement] = useState(sample.measurement);
  const [functionalType, setFunctionalType] = useState(sample.parameters.functionalType);
  const [priceText, setPriceText] = useState(formatDecimalInput(sample.parameters.pricePerM3));

  const validation = validateDiameters(measurement, settings);
  const price = createPriceSchema(localizer).safeParse(priceText);
  const calculation =
    validation.diameters && price.success
      ? calculateStump(
          { ...measurement, ...validation.diameters },
          { ...sample.parameters, functionalType, pricePerM3: price.data },
        )
      : null;

  function changeMeasurement(changes: Partial<StumpMeasurement>) {
    setMeasurement((current) => ({ ...current, ...changes }));
  }

  return (
    <ScrollScreen
      gap="md"
      header={<ScreenHeader title={t('coefficients.tryTable')} exit="done" />}
      footer={<StumpKeyFigures calculation={calculation} currency={settings.currency} />}
    >
      <AppText variant="secondary">{t('coefficients.practiceNote')}</AppText>
      <SpeciesPicker
        table={table}
        value={measurement.speciesGroup}
        onChange={(speciesGroup) => changeMeasurement({ speciesGroup })}
      />
      <DiameterFields
        texts={measurement}
        validation={validation}
        limits={settings}
        onChangeText={(name, text) => changeMeasurement({ [name]: text })}
      />
      <Checkbox
        label={t('stump.overBark')}
        isChecked={measurement.overBark}
        onChange={(overBark) => changeMeasurement({ overBark })}
      />
      <QualityPicker
        table={table}
        value={measurement.qualityClass}
        onChange={(qualityClass) => changeMeasurement({ qualityClass })}
      />
      <FunctionalTypePicker table={table} value={functionalType} onChange={setFunctionalType} />
      <Field label={t('inventory.form.price')} error={price.error?.issues[0]?.message}>
        <InputBox
          label={t('inventory.form.price')}
          variant="heading"
          keyboardType="decimal-pad"
          unit={settings.currency}
          value={priceText}
          hasError={!price.success}
          onChangeText={setPriceText}
        />
      </Field>
      <Divider />
      <Breakdown
        table={table}
        speciesGroup={measurement.speciesGroup}
        currency={settings.currency}
        calculation={calculation}
        emptyMessage={t('coefficients.enterPrice')}
      />
    </ScrollScreen>
  );
}
