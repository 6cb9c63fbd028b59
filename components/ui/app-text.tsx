import { mapValues } from 'es-toolkit/object';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, typography, type ColorToken, type TextVariant } from '@/constants/theme';

import { useMaxFontScale } from './font-scale';
import { createStyleHook } from './use-theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

const MUTED_VARIANTS: TextVariant[] = ['secondary', 'footnote', 'caption'];
const DISPLAY_VARIANTS: TextVariant[] = ['title', 'figure', 'heading'];

/** All text in the app. The small variants default to the muted colour. */
export function AppText({
  variant = 'body',
  color,
  style,
  maxFontSizeMultiplier,
  ...textProps
}: AppTextProps) {
  const colorStyles = useColorStyles();
  const defaultColor = MUTED_VARIANTS.includes(variant) ? 'onSurfaceVariant' : 'onSurface';
  const variantLimit = MAX_FONT_SCALE[DISPLAY_VARIANTS.includes(variant) ? 'display' : 'text'];
  const maxFontScale = useMaxFontScale(maxFontSizeMultiplier ?? variantLimit);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[variantStyles[variant], colorStyles[color ?? defaultColor], style]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
const useColorStyles = createStyleHook((colors) => mapValues(colors, (color) => ({ color })));
