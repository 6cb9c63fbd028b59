import Constants from 'expo-constants';

import { InventoryDefaultsSection } from '@/components/settings/inventory-defaults-section';
import { RoundingSection } from '@/components/settings/rounding-section';
import { ChipGroup } from '@/components/ui/chip-group';
import { GroupedList, ListItem, ListLink } from '@/components/ui/grouped-list';
import { QueryScreen } from '@/components/ui/query-content';
import { ScrollScreen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { useShowWriteError } from '@/components/ui/write-error';
import { saveLanguage } from '@/lib/data/language';
import { useSettings } from '@/lib/data/settings';
import { LANGUAGE_NAMES, LANGUAGES } from '@/lib/i18n/language';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { ScreenProps } from '@/lib/navigation/routes';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t, language, formatDecimal } = useLocalizer();
  const showWriteError = useShowWriteError();

  return (
    <QueryScreen query={useSettings()}>
      {({ settings, table }) => (
        <ScrollScreen gap="xl" header={<ScreenHeader title={t('settings.title')} />}>
          <InventoryDefaultsSection settings={settings} table={table} />
          <RoundingSection settings={settings} table={table} />
          <Section title={t('settings.measuring')}>
            <GroupedList>
              <ListLink
                title={t('settings.diameterLimits')}
                description={t('settings.diameterLimitsSummary', {
                  min: formatDecimal(settings.minDiameterCm),
                  max: formatDecimal(settings.maxDiameterCm),
                  ratio: formatDecimal(settings.maxDiameterRatio),
                })}
                onPress={() => navigation.navigate('DiameterLimits')}
              />
              <ListItem title={t('settings.units')} description={t('settings.unitsNote')} />
            </GroupedList>
          </Section>
          <Section title={t('settings.reports')}>
            <GroupedList>
              <ListLink
                title={t('settings.inspectorName')}
                description={settings.inspectorName ?? t('settings.notSet')}
                onPress={() => navigation.navigate('InspectorName')}
              />
            </GroupedList>
          </Section>
          <Section title={t('settings.language')}>
            <ChipGroup
              label={t('settings.language')}
              options={LANGUAGE_OPTIONS}
              value={language}
              onChange={(newLanguage) => saveLanguage(newLanguage).catch(showWriteError)}
            />
          </Section>
          <Section title={t('settings.about')}>
            <GroupedList>
              <ListItem
                title={t('settings.privacy')}
                description={t('settings.privacyStatement')}
              />
              <ListItem title={t('settings.mapData')} description={t('settings.mapCredits')} />
              <ListItem title={t('settings.version')} description={Constants.expoConfig?.version} />
            </GroupedList>
          </Section>
        </ScrollScreen>
      )}
    </QueryScreen>
  );
}
