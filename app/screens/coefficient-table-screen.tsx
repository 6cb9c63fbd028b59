import { TableContents } from '@/components/coefficients/table-contents';
import { TableSummary } from '@/components/coefficients/table-summary';
import { useChangeSettings } from '@/components/settings/use-change-settings';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { QueryScreen } from '@/components/ui/query-content';
import { ScrollScreen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useCoefficientTable } from '@/lib/data/coefficient-tables';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { ScreenProps } from '@/lib/navigation/routes';

export function CoefficientTableScreen({ route, navigation }: ScreenProps<'CoefficientTable'>) {
  const { version } = route.params;
  const { t } = useLocalizer();
  const changeSettings = useChangeSettings();

  return (
    <QueryScreen query={useCoefficientTable(version)}>
      {(storedTable) => (
        <ScrollScreen
          gap="xl"
          header={<ScreenHeader title={t('coefficients.title')} />}
          footer={
            <Button
              label={t('coefficients.tryTable')}
              onPress={() => navigation.navigate('TablePractice', { version })}
            />
          }
        >
          <Column gap="md">
            <TableSummary {...storedTable} />
            {!storedTable.isActive && (
              <Button
                variant="outlined"
                label={t('coefficients.activate')}
                onPress={() => changeSettings({ activeTableVersion: version })}
              />
            )}
          </Column>
          <TableContents table={storedTable.table} />
        </ScrollScreen>
      )}
    </QueryScreen>
  );
}
