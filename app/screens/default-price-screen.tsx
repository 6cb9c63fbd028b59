import { PriceFields } from '@/components/inventory/price-fields';
import { SettingsForm } from '@/components/settings/settings-form';
import { createDefaultPriceSchema } from '@/lib/forms/settings-forms';
import { useLocalizer } from '@/lib/i18n/use-localizer';

export function DefaultPriceScreen() {
  const localizer = useLocalizer();
  const { t, formatDecimalInput } = localizer;
  return (
    <SettingsForm
      title={t('settings.defaultPrice')}
      note={t('settings.defaultPriceNote')}
      schema={createDefaultPriceSchema(localizer)}
      getInitialValues={({ defaultPricePerM3, currency }) => ({
        defaultPricePerM3: formatDecimalInput(defaultPricePerM3),
        currency,
      })}
    >
      {(control) => (
        <PriceFields control={control} priceName="defaultPricePerM3" currencyName="currency" />
      )}
    </SettingsForm>
  );
}
