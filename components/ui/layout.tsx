import { StyleSheet, View, type ViewProps } from 'react-native';

import { CORNER_RADIUS, spacing } from '@/constants/theme';

import { createStyleHook } from './use-theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
}

/** Lays its children out vertically. */
export function Column({ gap = 'sm', style, ...viewProps }: StackProps) {
  return <View style={[{ gap: spacing[gap] }, style]} {...viewProps} />;
}

/** Lays its children out horizontally, centred on the cross axis. */
export function Row({ gap = 'sm', style, ...viewProps }: StackProps) {
  return <View style={[layout.row, { columnGap: spacing[gap] }, style]} {...viewProps} />;
}

export function Divider() {
  return <View style={useSurfaceStyles().divider} />;
}

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  /** Puts two children at opposite ends, and wraps the second when they do not fit. */
  spaceBetween: { justifyContent: 'space-between', flexWrap: 'wrap' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
  pageMargin: { paddingHorizontal: spacing.page },
});

export const useSurfaceStyles = createStyleHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
  cardPadding: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  divider: { height: 1, backgroundColor: colors.divider },
}));
