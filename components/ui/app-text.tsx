import { mapValues } from 'es-toolkit/object';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, typography, type ColorToken, type TextVariant } from '@/constants/theme';

import { createStyleHook } from './use-theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

const MUTED_VARIANTS: TextVariant[] = ['secondary', 'footnote', 'caption'];
const DISPLAY_VARIANTS: TextVariant[] = ['title', 'figure', 'heading'];

/** All text in the app. The small variants default to the muted colour. */
export function AppText({ variant = 'body', color, style, ...textProps }: AppTextProps) {
  const colorStyles = useColorStyles();
  const defaultColor = MUTED_VARIANTS.includes(variant) ? 'onSurfaceVariant' : 'onSurface';
  return (
    <Text
      maxFontSizeMultiplier={
        DISPLAY_VARIANTS.includes(variant) ? MAX_FONT_SCALE.display : MAX_FONT_SCALE.text
      }
      style={[variantStyles[variant], colorStyles[color ?? defaultColor], style]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
const useColorStyles = createStyleHook((colors) => mapValues(colors, (color) => ({ color })));
