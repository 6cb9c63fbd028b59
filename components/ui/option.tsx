import { AppText } from './app-text';
import { layout } from './layout';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A figure that follows the label in a list, such as a multiplier. */
  detail?: string;
}

/** The props of every single-choice control. */
export interface OptionPickerProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** An option's label and detail, inside a row. */
export function OptionText({ option }: { option: Omit<Option<unknown>, 'value'> }) {
  return (
    <>
      <AppText style={layout.fill}>{option.label}</AppText>
      {option.detail && (
        <AppText variant="row" color="primary">
          {option.detail}
        </AppText>
      )}
    </>
  );
}
