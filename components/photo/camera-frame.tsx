import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { layout } from '@/components/ui/layout';
import { createStyleHook } from '@/components/ui/use-theme';
import { useLayoutSize } from '@/lib/hooks/use-layout-size';

const SENSOR_ASPECT_RATIO = 3 / 4;

/** The largest box with the sensor's shape. iOS crops a photo to the shape of its preview. */
export function CameraFrame({ children }: PropsWithChildren) {
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  return (
    <View style={[layout.fill, layout.centered]} onLayout={handleLayout}>
      <View
        style={[styles.frame, size && { width: fitContainer(SENSOR_ASPECT_RATIO, size).width }]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    width: '100%',
    aspectRatio: SENSOR_ASPECT_RATIO,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
}));
