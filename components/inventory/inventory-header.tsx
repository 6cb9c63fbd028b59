import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { FixedArea } from '@/components/ui/font-scale';
import { Divider, layout, Row } from '@/components/ui/layout';
import { Quantity } from '@/components/ui/quantity';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { InventoryDetail } from '@/lib/model/inventory';

import { InventorySubtitle } from './inventory-subtitle';
import { InventoryTotals } from './inventory-totals';
import { SpeciesTotalsSheet } from './species-totals-sheet';

/** A longer name is set in the heading size, to leave room for the list. */
const MAX_TITLE_LENGTH = 18;

/** The name and totals above the inventory's tabs. A tap on the totals opens their breakdown. */
export function InventoryHeader({ detail }: { detail: InventoryDetail }) {
  const { inventory, totals, legalDamage } = detail;
  const { t, formatAmount } = useLocalizer();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={layout.pageMargin}>
      <FixedArea>
        <AppText
          variant={inventory.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          role="heading"
          numberOfLines={2}
        >
          {inventory.name}
        </AppText>
        <InventorySubtitle inventory={inventory} showsPrice />
        <Touchable
          accessibilityHint={t('inventory.speciesTotals')}
          style={styles.totals}
          onPress={() => setIsSheetOpen(true)}
        >
          <InventoryTotals inventory={inventory} totals={totals} variant="figure" />
          {legalDamage && (
            <Row style={layout.spaceBetween}>
              <AppText variant="secondary">{t('calculation.legalDamage.title')}</AppText>
              <Quantity value={formatAmount(legalDamage.totalAmount)} unit={inventory.currency} />
            </Row>
          )}
        </Touchable>
      </FixedArea>
      <Divider />
      {isSheetOpen && <SpeciesTotalsSheet detail={detail} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

export function CompactInventoryHeader({ name }: { name: string }) {
  return (
    <AppText variant="heading" role="heading" numberOfLines={1} style={styles.compactName}>
      {name}
    </AppText>
  );
}

const styles = StyleSheet.create({
  compactName: { flexShrink: 0, paddingHorizontal: spacing.page, paddingBottom: spacing.xs },
  totals: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
