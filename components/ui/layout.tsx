import { mapValues } from 'es-toolkit/object';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CORNER_RADIUS, spacing } from '@/constants/theme';

import { createStyleHook } from './use-theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
}

/** Lays its children out vertically. */
export function Column({ gap = 'sm', style, ...viewProps }: StackProps) {
  return <View style={[columnGaps[gap], style]} {...viewProps} />;
}

/** Lays its children out horizontally, centred on the cross axis. */
export function Row({ gap = 'sm', style, ...viewProps }: StackProps) {
  return <View style={[layout.row, rowGaps[gap], style]} {...viewProps} />;
}

/** Buttons side by side, which wrap when they do not fit. Each needs a style with `flexGrow`. */
export function ButtonRow(viewProps: ViewProps) {
  return <View style={layout.wrappingRow} {...viewProps} />;
}

export function Divider() {
  return <View style={useSurfaceStyles().divider} />;
}

const columnGaps = StyleSheet.create(mapValues(spacing, (gap) => ({ gap })));
const rowGaps = StyleSheet.create(mapValues(spacing, (columnGap) => ({ columnGap })));

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  grow: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  /** Puts two children at opposite ends, and wraps the second when they do not fit. */
  spaceBetween: { justifyContent: 'space-between', flexWrap: 'wrap' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
  ignoresTouches: { pointerEvents: 'none' },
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
