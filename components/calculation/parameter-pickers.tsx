/** Pickers for the calculation inputs that are chosen from a fixed set. */
import { ChipGroup } from '@/components/ui/chip-group';
import { Field } from '@/components/ui/field';
import type { Option } from '@/components/ui/option';
import { SelectField } from '@/components/ui/select-field';
import { MAX_VOLUME_DECIMAL_PLACES } from '@/constants/limits';
import type { CoefficientTable } from '@/lib/coefficients/coefficient-table';
import type { Localizer } from '@/lib/i18n/localizer';
import { useLocalizer } from '@/lib/i18n/use-localizer';

const MAX_SPECIES_CHIP_COUNT = 3;

export const ROUNDING_OPTIONS = Array.from(
  { length: MAX_VOLUME_DECIMAL_PLACES + 1 },
  (_, value) => ({
    value,
    label: String(value),
  }),
);

interface TablePickerProps<Value> {
  table: CoefficientTable;
  value: Value;
  onChange: (value: Value) => void;
}

export function SpeciesPicker({ table, ...pickerProps }: TablePickerProps<string>) {
  const { t, getLabel } = useLocalizer();
  const options = table.speciesGroups.map((group) => ({
    value: group.code,
    label: getLabel(group),
  }));
  const Picker = options.length <= MAX_SPECIES_CHIP_COUNT ? ChipGroup : SelectField;
  return <Picker label={t('stump.speciesGroup')} options={options} {...pickerProps} />;
}

export function QualityPicker({ table, ...pickerProps }: TablePickerProps<string | null>) {
  const { t } = useLocalizer();
  if (table.qualityClasses.length === 0) return null;

  const options = [
    { value: null, label: t('common.none') },
    ...table.qualityClasses.map(({ code }) => ({ value: code, label: code })),
  ];
  return (
    <Field label={t('stump.qualityClass')}>
      <ChipGroup label={t('stump.qualityClass')} options={options} {...pickerProps} />
    </Field>
  );
}

export function FunctionalTypePicker({ table, ...pickerProps }: TablePickerProps<string>) {
  const localizer = useLocalizer();
  return (
    <SelectField
      label={localizer.t('inventory.form.functionalType')}
      options={listFunctionalTypeOptions(table, localizer)}
      {...pickerProps}
    />
  );
}

export function listFunctionalTypeOptions(
  table: CoefficientTable,
  { getLabel, formatMultiplier }: Localizer,
): Option<string>[] {
  return table.functionalTypes.map((type) => ({
    value: type.code,
    label: getLabel(type),
    detail: formatMultiplier(type.valueMultiplier),
  }));
}
