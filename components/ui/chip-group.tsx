import { useWindowDimensions, View } from 'react-native';

import { CORNER_RADIUS, spacing } from '@/constants/theme';

import { AppText } from './app-text';
import { layout } from './layout';
import type { OptionPickerProps } from './option';
import { Touchable } from './touchable';
import { createStyleHook } from './use-theme';

// An upper estimate of a word's width in points: a width per character, plus a constant.
const CHARACTER_WIDTH = 6.8;
const WORD_ALLOWANCE = 12;
const CHIP_PADDING = 5;

/** A single choice from a short set. Labels wrap first; chips wrap only if a word would break. */
export function ChipGroup<Value>({ label, options, value, onChange }: OptionPickerProps<Value>) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const longestWordLength = Math.max(...option.label.split(' ').map((word) => word.length));
        const wordWidth = longestWordLength * CHARACTER_WIDTH + WORD_ALLOWANCE;
        const width = {
          flexBasis: wordWidth * fontScale + 2 * (CHIP_PADDING + 1),
          flexGrow: option.label.length - longestWordLength + 1,
        };
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            style={[styles.chip, width, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            <AppText
              variant="option"
              color={isSelected ? 'onPrimary' : 'onSurface'}
              style={layout.centeredText}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    flexShrink: 1,
    justifyContent: 'center',
    padding: CHIP_PADDING,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
