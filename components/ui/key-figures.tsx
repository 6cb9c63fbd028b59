import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, spacing, typography, type ColorToken } from '@/constants/theme';
import { useLayoutSize } from '@/lib/hooks/use-layout-size';

import { AppText } from './app-text';
import { useMaxFontScale } from './font-scale';
import { Quantity } from './quantity';

interface KeyFigure {
  label: string;
  value: string;
  unit?: string;
  color?: ColorToken;
}

interface KeyFiguresProps {
  figures: KeyFigure[];
  variant?: 'figure' | 'heading';
}

const MIN_FONT_SIZE = 16;
const COLUMN_GAP = spacing.md;
// Upper estimates of glyph widths: in em for the value, in points for the unit and the label.
const DIGIT_WIDTH_EM = 0.53;
const SEPARATOR_WIDTH_EM = 0.27;
const UNIT_CHARACTER_WIDTH = 10;
const LABEL_CHARACTER_WIDTH = 9;

/** Labelled figures side by side. Long values shrink together, then wrap; none is truncated. */
export function KeyFigures({ figures, variant = 'figure' }: KeyFiguresProps) {
  const [size, handleLayout] = useLayoutSize();
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    useMaxFontScale(MAX_FONT_SCALE.display),
  );
  const availableWidth = size ? size.width / fontScale : Infinity;
  const fontSize = fitFontSize(figures, typography[variant].fontSize, availableWidth);

  return (
    <View style={styles.row} onLayout={handleLayout}>
      {figures.map((figure) => (
        <LabelledFigure key={figure.label} {...figure} variant={variant} fontSize={fontSize} />
      ))}
    </View>
  );
}

interface LabelledFigureProps extends KeyFigure {
  variant: KeyFiguresProps['variant'];
  fontSize: number;
}

function LabelledFigure({ label, value, unit, color, variant, fontSize }: LabelledFigureProps) {
  const description = unit ? `${label}: ${value} ${unit}` : `${label}: ${value}`;
  return (
    <View accessible role="group" aria-label={description} style={styles.figure}>
      <Quantity variant={variant} value={value} unit={unit} color={color} style={{ fontSize }} />
      <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE.display}>
        {label}
      </AppText>
    </View>
  );
}

function fitFontSize(figures: KeyFigure[], maxFontSize: number, availableWidth: number): number {
  let fontSize = maxFontSize;
  while (fontSize > MIN_FONT_SIZE && estimateRowWidth(figures, fontSize) > availableWidth) {
    fontSize -= 1;
  }
  return fontSize;
}

function estimateRowWidth(figures: KeyFigure[], fontSize: number): number {
  return figures.reduce((rowWidth, { label, value, unit = '' }) => {
    const digitCount = value.replace(/[.,]/g, '').length;
    const valueWidthEm =
      digitCount * DIGIT_WIDTH_EM + (value.length - digitCount) * SEPARATOR_WIDTH_EM;
    const quantityWidth = valueWidthEm * fontSize + unit.length * UNIT_CHARACTER_WIDTH;
    return rowWidth + COLUMN_GAP + Math.max(quantityWidth, label.length * LABEL_CHARACTER_WIDTH);
  }, -COLUMN_GAP);
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: COLUMN_GAP,
    rowGap: spacing.sm,
  },
  figure: { maxWidth: '100%' },
});
