import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/layout';
import { TextField } from '@/components/ui/text-field';
import { useLocalizer } from '@/lib/i18n/use-localizer';

interface PriceFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  priceName: FieldPath<Values>;
  currencyName: FieldPath<Values>;
}

export function PriceFields<Values extends FieldValues, Output>({
  control,
  priceName,
  currencyName,
}: PriceFieldsProps<Values, Output>) {
  const { t } = useLocalizer();
  return (
    <Row gap="md" style={styles.row}>
      <View style={styles.price}>
        <TextField
          control={control}
          name={priceName}
          label={t('inventory.form.price')}
          variant="heading"
          keyboardType="decimal-pad"
        />
      </View>
      <View style={styles.currency}>
        <TextField
          control={control}
          name={currencyName}
          label={t('inventory.form.currency')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  price: { flex: 3 },
  currency: { flex: 2 },
});
