import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { GroupedList } from '@/components/ui/grouped-list';
import { layout, Row } from '@/components/ui/layout';
import { MAX_FONT_SCALE, spacing, type TextVariant } from '@/constants/theme';
import type { DiameterClass } from '@/lib/coefficients/coefficient-table';
import { useLocalizer } from '@/lib/i18n/use-localizer';

/** The law prints volumes and factors with three decimals. */
const MIN_DECIMAL_PLACES = 3;

export function DiameterClassTable({ classes }: { classes: DiameterClass[] }) {
  const { t, formatDecimal, formatDiameterClass } = useLocalizer();
  return (
    <GroupedList>
      <TableRow
        variant="footnote"
        cells={[
          t('coefficients.diameterColumn'),
          t('coefficients.volumeColumn'),
          t('coefficients.factorColumn'),
        ]}
      />
      {classes.map(({ maxDiameterCm, volumeM3, damageFactor }, index) => (
        <TableRow
          key={index}
          variant="option"
          cells={[
            formatDiameterClass(classes[index - 1]?.maxDiameterCm ?? null, maxDiameterCm),
            formatDecimal(volumeM3, MIN_DECIMAL_PLACES),
            formatDecimal(damageFactor, MIN_DECIMAL_PLACES),
          ]}
        />
      ))}
    </GroupedList>
  );
}

function TableRow({ variant, cells }: { variant: TextVariant; cells: string[] }) {
  return (
    <Row accessible style={styles.row}>
      {cells.map((cell, index) => (
        <AppText
          key={index}
          variant={variant}
          maxFontSizeMultiplier={MAX_FONT_SCALE.display}
          style={[layout.fill, index > 0 && styles.numberCell]}
        >
          {cell}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  numberCell: { textAlign: 'right' },
});
