import { useState } from 'react';

import { listFunctionalTypeOptions } from '@/components/calculation/parameter-pickers';
import { GroupedList, ListLink } from '@/components/ui/grouped-list';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Section } from '@/components/ui/section';
import { getFunctionalType, resolveFunctionalType } from '@/lib/coefficients/table-lookup';
import type { SettingsWithTable } from '@/lib/data/settings';
import { joinDetails } from '@/lib/i18n/text';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import { useAppNavigation } from '@/lib/navigation/routes';

import { useChangeSettings } from './use-change-settings';

export function InventoryDefaultsSection({ settings, table }: SettingsWithTable) {
  const localizer = useLocalizer();
  const { t, describeFunctionalType, describeTable, formatPrice } = localizer;
  const navigation = useAppNavigation();
  const changeSettings = useChangeSettings();
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);
  const { defaultPricePerM3, currency } = settings;
  const functionalType = getFunctionalType(
    table,
    resolveFunctionalType(table, settings.defaultFunctionalType),
  );

  return (
    <Section title={t('settings.newInventories')} note={t('settings.newInventoriesNote')}>
      <GroupedList>
        <ListLink
          title={t('settings.defaultPrice')}
          description={
            defaultPricePerM3
              ? formatPrice(defaultPricePerM3, currency)
              : joinDetails([t('settings.notSet'), currency])
          }
          onPress={() => navigation.navigate('DefaultPrice')}
        />
        <ListLink
          title={t('settings.defaultFunctionalType')}
          description={describeFunctionalType(functionalType)}
          onPress={() => setIsTypeSheetOpen(true)}
        />
        <ListLink
          title={t('coefficients.title')}
          description={describeTable(table)}
          onPress={() => navigation.navigate('CoefficientTables')}
        />
      </GroupedList>
      {isTypeSheetOpen && (
        <OptionSheet
          label={t('settings.defaultFunctionalType')}
          options={listFunctionalTypeOptions(table, localizer)}
          value={functionalType.code}
          onChange={(defaultFunctionalType) => changeSettings({ defaultFunctionalType })}
          onClose={() => setIsTypeSheetOpen(false)}
        />
      )}
    </Section>
  );
}
