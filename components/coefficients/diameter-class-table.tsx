import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { GroupedList } from '@/components/ui/grouped-list';
import { layout, Row } from '@/components/ui/layout';
import { MAX_FONT_SCALE, spacing, type TextVariant } from '@/constants/theme';
import type { DiameterClass } from '@/lib/coefficients/coefficient-table';
import { useLocalizer } from '@/lib/i18n/use-localizer';

export function DiameterClassTable({ classes }: { classes: DiameterClass[] }) {
  const { t, formatDiameterClass, formatTableFigure } = useLocalizer();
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
            formatTableFigure(volumeM3),
            formatTableFigure(damageFactor),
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
