import { SettingsForm } from '@/components/settings/settings-form';
import { TextField } from '@/components/ui/text-field';
import { createDiameterLimitsSchema } from '@/lib/forms/settings-forms';
import { useLocalizer } from '@/lib/i18n/use-localizer';

const DECIMAL_INPUT_PROPS = { variant: 'heading', keyboardType: 'decimal-pad' } as const;

export function DiameterLimitsScreen() {
  const localizer = useLocalizer();
  const { t, formatDecimalInput } = localizer;
  return (
    <SettingsForm
      title={t('settings.diameterLimits')}
      note={t('settings.diameterLimitsNote')}
      schema={createDiameterLimitsSchema(localizer)}
      getInitialValues={(settings) => ({
        minDiameterCm: formatDecimalInput(settings.minDiameterCm),
        maxDiameterCm: formatDecimalInput(settings.maxDiameterCm),
        maxDiameterRatio: formatDecimalInput(settings.maxDiameterRatio),
      })}
    >
      {(control) => (
        <>
          <TextField
            {...DECIMAL_INPUT_PROPS}
            control={control}
            name="minDiameterCm"
            label={t('settings.minDiameter')}
            unit="cm"
          />
          <TextField
            {...DECIMAL_INPUT_PROPS}
            control={control}
            name="maxDiameterCm"
            label={t('settings.maxDiameter')}
            unit="cm"
          />
          <TextField
            {...DECIMAL_INPUT_PROPS}
            control={control}
            name="maxDiameterRatio"
            label={t('settings.maxRatio')}
          />
        </>
      )}
    </SettingsForm>
  );
}
