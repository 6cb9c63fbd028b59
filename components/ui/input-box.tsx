import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { MAX_FONT_SCALE, MIN_TOUCH_TARGET, spacing, typography } from '@/constants/theme';
import { useLocalizer } from '@/lib/i18n/use-localizer';

import { AppText } from './app-text';
import { useFieldBoxStyle } from './field';
import { useThemeColors } from './use-theme';

export interface InputHandle {
  focus: () => void;
}

export interface InputBoxProps extends Omit<TextInputProps, 'onFocus' | 'onBlur' | 'style'> {
  /** The accessible name. */
  label: string;
  /** A caption inside the box, before the text. */
  prefix?: string;
  unit?: string;
  /** `heading` and `figure` are serif and right-aligned, for numbers. */
  variant?: 'body' | 'heading' | 'figure';
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<InputHandle>;
  onFocus?: () => void;
  onBlur?: () => void;
}

/** A text input in a bordered box. A tap anywhere in the box focuses it. */
export function InputBox({
  label,
  prefix,
  unit,
  variant = 'body',
  hasError,
  style,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const { t } = useLocalizer();
  const colors = useThemeColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ isFocused, hasError });
  const isFigure = variant !== 'body';
  const focusInput = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <Pressable accessible={false} tabIndex={-1} style={[boxStyle, style]} onPress={focusInput}>
      {prefix && (
        <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE.display} aria-hidden>
          {prefix}
        </AppText>
      )}
      <TextInput
        ref={inputRef}
        aria-label={label}
        cursorColor={colors.primary}
        // Labels the button above an iOS number pad. A recycled native input otherwise shows it blank.
        inputAccessoryViewButtonLabel={t('common.done')}
        maxFontSizeMultiplier={isFigure ? MAX_FONT_SCALE.display : MAX_FONT_SCALE.text}
        style={[
          typography[variant],
          styles.input,
          isFigure && styles.figure,
          inputProps.multiline && styles.multiline,
          // A line height shifts the text of a single-line input downwards on iOS.
          { color: colors.onSurface, lineHeight: undefined },
        ]}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...inputProps}
      />
      {unit && (
        <AppText variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE.display}>
          {unit}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: 'stretch', minWidth: 0, minHeight: MIN_TOUCH_TARGET, padding: 0 },
  figure: { textAlign: 'right' },
  multiline: { minHeight: 92, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
