import { ActivityIndicator, StyleSheet } from 'react-native';

import { CORNER_RADIUS, spacing, type ColorToken } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Touchable, type TouchableProps } from './touchable';
import { createStyleHook, useThemeColors } from './use-theme';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** A screen has one filled button, for its main action. */
  variant?: 'filled' | 'outlined' | 'text';
  isDestructive?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'filled',
  isDestructive = false,
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const colors = useThemeColors();
  const isFilled = variant === 'filled';
  // Without an icon to replace, the spinner covers the label, so the button keeps its width.
  const isLabelCovered = isBusy && !icon;
  const accentColor = isDestructive ? 'error' : 'primary';
  const enabledColor = isFilled ? 'onPrimary' : accentColor;
  const contentColor = disabled ? 'onSurfaceVariant' : enabledColor;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        styles[variant],
        isFilled && { backgroundColor: colors[accentColor] },
        disabled && variant !== 'text' && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && (
        <ActivityIndicator
          color={colors[contentColor]}
          style={isLabelCovered && StyleSheet.absoluteFill}
          aria-hidden
        />
      )}
      {icon && !isBusy && <Icon name={icon} size={isFilled ? 22 : 18} color={contentColor} />}
      <AppText
        variant="row"
        color={contentColor}
        style={[layout.shrink, layout.centeredText, isLabelCovered && styles.transparent]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorToken;
}

export function IconButton({ icon, label, color, style, ...touchableProps }: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[layout.centered, style]} {...touchableProps}>
      <Icon name={icon} size={22} color={touchableProps.disabled ? 'outline' : color} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: CORNER_RADIUS,
  },
  filled: { minHeight: 54 },
  outlined: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  text: {},
  transparent: { opacity: 0 },
  disabled: { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant },
}));
