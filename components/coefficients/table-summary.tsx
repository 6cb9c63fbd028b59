import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column, layout, Row } from '@/components/ui/layout';
import type { StoredTable } from '@/lib/db/coefficient-table-repo';
import { useLocalizer } from '@/lib/i18n/use-localizer';

/** A stored table's name, version, effective date and use. */
export function TableSummary({ table, inventoryCount, isActive }: StoredTable) {
  const { t, formatDate, getTableName } = useLocalizer();
  return (
    <Column gap="xs" style={layout.shrink}>
      <AppText variant="heading">{getTableName(table)}</AppText>
      <AppText variant="secondary">
        {t('coefficients.versionAndDate', {
          version: table.version,
          date: formatDate(table.effectiveFrom),
        })}
      </AppText>
      <AppText variant="secondary">
        {t('coefficients.inventoryCount', { count: inventoryCount })}
      </AppText>
      {isActive && (
        <Row>
          <Icon name="check-circle" size={16} />
          <AppText variant="secondary" color="primary" style={layout.shrink}>
            {t('coefficients.active')}
          </AppText>
        </Row>
      )}
    </Column>
  );
}
