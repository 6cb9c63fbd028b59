import { useWindowDimensions, View } from 'react-native';

import { CORNER_RADIUS, spacing, typography } from '@/constants/theme';

import { AppText } from './app-text';
import { layout } from './layout';
import type { OptionPickerProps } from './option';
import { Touchable } from './touchable';
import { createStyleHook } from './use-theme';

// An upper estimate of a word's width in points: a width per character, plus a constant.
const CHARACTER_WIDTH = 6.8;
const WORD_ALLOWANCE = 12;
const CHIP_PADDING = 5;
const MIN_REGULAR_WINDOW_WIDTH = 360;
const COMPACT_FONT_SIZE = 14;

/** A single choice from a short set. Labels wrap first; chips wrap only if a word would break. */
export function ChipGroup<Value>({ label, options, value, onChange }: OptionPickerProps<Value>) {
  const styles = useStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const isCompact = windowWidth < MIN_REGULAR_WINDOW_WIDTH;
  const textScale = fontScale * (isCompact ? COMPACT_FONT_SIZE / typography.option.fontSize : 1);

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const longestWordLength = Math.max(...option.label.split(' ').map((word) => word.length));
        const wordWidth = longestWordLength * CHARACTER_WIDTH + WORD_ALLOWANCE;
        const width = {
          flexBasis: wordWidth * textScale + 2 * (CHIP_PADDING + 1),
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
              style={[layout.centeredText, isCompact && styles.compactLabel]}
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
  compactLabel: { fontSize: COMPACT_FONT_SIZE, lineHeight: 18 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
