import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { CrossSection } from '@/components/calculation/cross-section';
import { InventoryCard } from '@/components/inventory/inventory-card';
import { AppText } from '@/components/ui/app-text';
import { Button, IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { layout, Row } from '@/components/ui/layout';
import { QueryContent } from '@/components/ui/query-content';
import { Screen, ScreenFooter } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';
import { useInventories } from '@/lib/data/inventories';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { InventorySummary } from '@/lib/model/inventory';
import type { ScreenProps } from '@/lib/navigation/routes';

export function InventoriesScreen({ navigation }: ScreenProps<'Inventories'>) {
  const { t } = useLocalizer();
  return (
    <Screen>
      <Row style={styles.header}>
        <CrossSection size={26} />
        <AppText variant="heading" style={layout.fill}>
          {t('common.appName')}
        </AppText>
        <IconButton
          icon="settings"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      <View style={layout.fill}>
        <QueryContent query={useInventories()}>
          {(summaries) => <InventoryList summaries={summaries} />}
        </QueryContent>
      </View>
      <ScreenFooter>
        <Button
          icon="plus"
          label={t('inventory.create')}
          onPress={() => navigation.navigate('NewInventory')}
        />
      </ScreenFooter>
    </Screen>
  );
}

function InventoryList({ summaries }: { summaries: InventorySummary[] }) {
  const { t } = useLocalizer();
  if (summaries.length === 0) {
    return (
      <EmptyState
        illustration={<CrossSection size={184} />}
        title={t('inventory.emptyTitle')}
        message={t('inventory.emptyMessage')}
      />
    );
  }
  return (
    <FlashList
      data={summaries}
      keyExtractor={({ inventory }) => inventory.id}
      // The default would scroll a new first card out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <AppText variant="title" role="heading" style={[layout.pageMargin, styles.title]}>
          {t('inventory.listTitle')}
        </AppText>
      }
      renderItem={({ item }) => <InventoryCard summary={item} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingLeft: spacing.page, paddingRight: spacing.sm },
  title: { marginBottom: spacing.md },
});
