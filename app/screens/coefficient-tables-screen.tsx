import { StyleSheet } from 'react-native';

import { TableSummary } from '@/components/coefficients/table-summary';
import { UpdateCheck } from '@/components/coefficients/update-check';
import { AppText } from '@/components/ui/app-text';
import { GroupedList } from '@/components/ui/grouped-list';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { QueryScreen } from '@/components/ui/query-content';
import { ScrollScreen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useCoefficientTables } from '@/lib/data/coefficient-tables';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { ScreenProps } from '@/lib/navigation/routes';

export function CoefficientTablesScreen({ navigation }: ScreenProps<'CoefficientTables'>) {
  const { t } = useLocalizer();
  return (
    <QueryScreen query={useCoefficientTables()}>
      {(storedTables) => (
        <ScrollScreen
          header={<ScreenHeader title={t('coefficients.listTitle')} />}
          footer={<UpdateCheck />}
        >
          <GroupedList>
            {storedTables.map((storedTable) => {
              const { version } = storedTable.table;
              return (
                <Touchable
                  key={version}
                  style={[layout.row, styles.row]}
                  onPress={() => navigation.navigate('CoefficientTable', { version })}
                >
                  <TableSummary {...storedTable} />
                  <Icon name="chevron-right" color="onSurfaceVariant" />
                </Touchable>
              );
            })}
          </GroupedList>
          <AppText variant="footnote">{t('coefficients.listNote')}</AppText>
        </ScrollScreen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', gap: spacing.sm, paddingVertical: spacing.md },
});
