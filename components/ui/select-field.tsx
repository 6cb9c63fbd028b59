import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Field, useFieldBoxStyle } from './field';
import { Icon } from './icon';
import { OptionText, type OptionPickerProps } from './option';
import { OptionSheet } from './option-sheet';
import { Touchable } from './touchable';

/** A labelled field that shows the selected option and opens the list of options. */
export function SelectField<Value>(pickerProps: OptionPickerProps<Value>) {
  const { label, options, value } = pickerProps;
  const boxStyle = useFieldBoxStyle();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <Field label={label}>
      <Touchable
        aria-label={[label, selectedOption?.label, selectedOption?.detail]
          .filter(Boolean)
          .join(', ')}
        aria-expanded={isOpen}
        style={[boxStyle, styles.box]}
        onPress={() => setIsOpen(true)}
      >
        {selectedOption && <OptionText option={selectedOption} />}
        <Icon name="chevron-down" color="onSurfaceVariant" />
      </Touchable>
      {isOpen && <OptionSheet {...pickerProps} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}

const styles = StyleSheet.create({ box: { paddingVertical: spacing.sm } });
