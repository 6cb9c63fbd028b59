import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/lib/drawing/geometry';

/** Returns a view's size, null until it is measured, and the `onLayout` handler that measures it. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen can be laid out at zero size.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return [size, handleLayout] as const;
}
