import type { PropsWithChildren } from 'react';

import { CORNER_RADIUS, spacing } from '@/constants/theme';

import { AppText } from './app-text';
import { Column } from './layout';
import { Message } from './message';
import { createStyleHook } from './use-theme';

interface FieldProps extends PropsWithChildren {
  label: string;
  error?: string;
}

/** A control with its caption above it and its error below it. */
export function Field({ label, error, children }: FieldProps) {
  return (
    <Column>
      <AppText variant="caption">{label}</AppText>
      {children}
      {error && <Message severity="error" text={error} />}
    </Column>
  );
}

/** Returns the style of the bordered box that all inputs and pickers share. */
export function useFieldBoxStyle({ isFocused = false, hasError = false } = {}) {
  const styles = useStyles();
  return [styles.box, isFocused && styles.focused, hasError && styles.invalid];
}

const useStyles = createStyleHook((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  // The padding shrinks as the border grows, so the content does not move.
  focused: { borderWidth: 2, paddingHorizontal: 13, borderColor: colors.primary },
  invalid: { borderColor: colors.error },
}));
