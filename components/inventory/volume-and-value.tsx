import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Quantity } from '@/components/ui/quantity';
import type { Decimal } from '@/lib/calculation/decimal';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { Valuation } from '@/lib/model/inventory';

interface VolumeAndValueProps {
  figures: { volumeM3: Decimal; valueAmount: Decimal };
  valuation: Valuation;
}

/** A volume above its value, for the trailing edge of a row. */
export function VolumeAndValue({ figures, valuation }: VolumeAndValueProps) {
  const { formatAmount, formatVolume } = useLocalizer();
  return (
    <View style={styles.column}>
      <Quantity value={formatVolume(figures.volumeM3, valuation.volumeDecimalPlaces)} unit="m³" />
      <AppText variant="secondary" style={styles.value}>
        {formatAmount(figures.valueAmount)} {valuation.currency}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end', marginLeft: 'auto', maxWidth: '100%' },
  value: { textAlign: 'right' },
});
