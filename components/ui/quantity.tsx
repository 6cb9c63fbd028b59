import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/theme';

import { AppText, type AppTextProps } from './app-text';
import { layout } from './layout';

interface QuantityProps extends Pick<AppTextProps, 'variant' | 'color' | 'style'> {
  value: string;
  unit?: string;
}

/** A serif number followed by its small unit. */
export function Quantity({ value, unit, variant = 'row', color, style }: QuantityProps) {
  return (
    <View style={styles.quantity}>
      <AppText variant={variant} color={color} style={[layout.shrink, style]}>
        {value}
      </AppText>
      {unit && (
        <AppText variant="footnote" maxFontSizeMultiplier={MAX_FONT_SCALE.display}>
          {unit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  quantity: { flexDirection: 'row', alignItems: 'baseline', gap: 3, maxWidth: '100%' },
});
