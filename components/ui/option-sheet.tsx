import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { GroupedList } from './grouped-list';
import { Icon } from './icon';
import { layout } from './layout';
import { OptionText, type OptionPickerProps } from './option';
import { Sheet } from './sheet';
import { Touchable } from './touchable';

interface OptionSheetProps<Value> extends OptionPickerProps<Value> {
  onClose: () => void;
}

/** A single choice from a set that is too long for chips. Choosing closes it. */
export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={label} onClose={onClose}>
      <GroupedList role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              style={[layout.row, styles.option]}
              onPress={() => {
                onChange(option.value);
                onClose();
              }}
            >
              <Icon
                name={isSelected ? 'check-circle' : 'circle'}
                color={isSelected ? 'primary' : 'outline'}
              />
              <OptionText option={option} />
            </Touchable>
          );
        })}
      </GroupedList>
    </Sheet>
  );
}

const styles = StyleSheet.create({ option: { gap: spacing.md, paddingVertical: spacing.md } });
