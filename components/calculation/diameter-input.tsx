import type { Dispatch, SetStateAction } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { InputBox, type InputBoxProps } from '@/components/ui/input-box';
import { layout } from '@/components/ui/layout';
import type { DiameterName } from '@/lib/calculation/diameter-validation';
import { useLocalizer } from '@/lib/i18n/use-localizer';

export const DIAMETER_LABELS = { d1Cm: 'D1', d2Cm: 'D2' };
/** A longer text, such as "142.25", does not fit a narrow box at the full size. */
const MAX_FULL_SIZE_LENGTH = 4;

interface DiameterInputProps extends Pick<InputBoxProps, 'ref' | 'autoFocus'> {
  name: DiameterName;
  text: string;
  isInRow: boolean;
  onChangeText: (name: DiameterName, text: string) => void;
  setFocusedName: Dispatch<SetStateAction<DiameterName | null>>;
  /** Turns the keypad's Done key into Next. */
  onNext?: () => void;
}

export function DiameterInput({
  ref,
  autoFocus,
  name,
  text,
  isInRow,
  onChangeText,
  setFocusedName,
  onNext,
}: DiameterInputProps) {
  const { t } = useLocalizer();
  const { fontScale } = useWindowDimensions();
  const returnKeyType = onNext ? 'next' : 'done';
  return (
    <InputBox
      ref={ref}
      autoFocus={autoFocus}
      label={DIAMETER_LABELS[name]}
      prefix={DIAMETER_LABELS[name]}
      unit="cm"
      variant={text.length * fontScale > MAX_FULL_SIZE_LENGTH ? 'heading' : 'figure'}
      keyboardType="decimal-pad"
      returnKeyType={returnKeyType}
      inputAccessoryViewButtonLabel={t(`common.${returnKeyType}`)}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      value={text}
      style={[styles.input, isInRow && layout.fill]}
      onChangeText={(newText) => onChangeText(name, newText)}
      onFocus={() => setFocusedName(name)}
      onBlur={() => setFocusedName((currentName) => (currentName === name ? null : currentName))}
      onSubmitEditing={onNext}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: 62 } });
