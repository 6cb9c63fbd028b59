import { Controller, type Control } from 'react-hook-form';

import { FunctionalTypePicker, ROUNDING_OPTIONS } from '@/components/calculation/parameter-pickers';
import { AppText } from '@/components/ui/app-text';
import { ChipGroup } from '@/components/ui/chip-group';
import { DateField } from '@/components/ui/date-field';
import { Field } from '@/components/ui/field';
import { Divider } from '@/components/ui/layout';
import { TextField } from '@/components/ui/text-field';
import type { CoefficientTable } from '@/lib/coefficients/coefficient-table';
import type { InventoryFormValues } from '@/lib/forms/inventory-form';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { InventoryFields } from '@/lib/model/inventory';

import { PriceFields } from './price-fields';

interface InventoryFormFieldsProps {
  control: Control<InventoryFormValues, unknown, InventoryFields>;
  table: CoefficientTable;
}

export function InventoryFormFields({ control, table }: InventoryFormFieldsProps) {
  const { t, getTableName } = useLocalizer();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('inventory.form.name')}
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="locationLabel"
        label={t('inventory.form.locationLabel')}
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="parcelCode"
        label={t('inventory.form.parcelCode')}
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DateField
            label={t('inventory.form.date')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Divider />
      <PriceFields control={control} priceName="pricePerM3" currencyName="currency" />
      <Controller
        control={control}
        name="functionalType"
        render={({ field }) => (
          <FunctionalTypePicker table={table} value={field.value} onChange={field.onChange} />
        )}
      />
      <Field label={t('inventory.form.rounding')}>
        <Controller
          control={control}
          name="volumeDecimalPlaces"
          render={({ field }) => (
            <ChipGroup
              label={t('inventory.form.rounding')}
              options={ROUNDING_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <AppText variant="footnote">
        {t('inventory.form.frozenTable', { table: getTableName(table) })}
      </AppText>
      <Divider />
      <TextField control={control} name="notes" label={t('common.notes')} multiline />
    </>
  );
}
