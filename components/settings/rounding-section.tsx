import { ROUNDING_OPTIONS } from '@/components/calculation/parameter-pickers';
import { StumpKeyFigures } from '@/components/calculation/stump-key-figures';
import { AppText } from '@/components/ui/app-text';
import { ChipGroup } from '@/components/ui/chip-group';
import { Column, useSurfaceStyles } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { calculateSampleStump } from '@/lib/calculation/sample-stump';
import type { SettingsWithTable } from '@/lib/data/settings';
import { useLocalizer } from '@/lib/i18n/use-localizer';

import { useChangeSettings } from './use-change-settings';

/** The rounding setting, with its effect on the volume and value of a sample stump. */
export function RoundingSection({ settings, table }: SettingsWithTable) {
  const { t, formatDiameterPair, formatMultiplier, formatPrice, getSpeciesLabel } = useLocalizer();
  const surfaces = useSurfaceStyles();
  const changeSettings = useChangeSettings();
  const sample = calculateSampleStump(table, settings);
  const { speciesGroup, d1Cm, d2Cm } = sample.measurement;

  return (
    <Section title={t('settings.rounding')}>
      <ChipGroup
        label={t('settings.rounding')}
        options={ROUNDING_OPTIONS}
        value={settings.rounding}
        onChange={(rounding) => changeSettings({ rounding })}
      />
      <Column style={[surfaces.card, surfaces.cardPadding]}>
        <StumpKeyFigures calculation={sample} currency={settings.currency} />
        <AppText variant="footnote">
          {t('settings.roundingSample', {
            species: getSpeciesLabel(table, speciesGroup),
            diameters: formatDiameterPair(d1Cm, d2Cm),
            price: formatPrice(sample.parameters.pricePerM3, settings.currency),
            multiplier: formatMultiplier(sample.functionalTypeMultiplier),
          })}
        </AppText>
      </Column>
    </Section>
  );
}
