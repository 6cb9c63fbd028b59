import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, Size } from '@/lib/drawing/geometry';
import type { ViewTransform } from '@/lib/geo/viewport';

interface GestureLayerProps extends PropsWithChildren {
  size: Size;
  onTransformEnd: (transform: ViewTransform) => void;
  onTap?: (point: Point) => void;
}

/**
 * Moves and scales `children` on the UI thread during a pan or a pinch. After `onTransformEnd` the
 * parent redraws them and changes this layer's key, which resets the transform in the same frame.
 */
export function GestureLayer({ size, onTransformEnd, onTap, children }: GestureLayerProps) {
  const transform = useSharedValue<ViewTransform>({ x: 0, y: 0, scale: 1 });
  const activeGestureCount = useSharedValue(0);

  const startGesture = () => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
  };
  const endGesture = () => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() === 0) scheduleOnRN(onTransformEnd, transform.get());
  };

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .averageTouches(true)
    .onStart(startGesture)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { x, y, scale } = transform.get();
      transform.set({ x: x + changeX, y: y + changeY, scale });
    })
    .onEnd(endGesture);

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onStart(startGesture)
    .onChange(({ focalX, focalY, scaleChange }) => {
      'worklet';
      const { x, y, scale } = transform.get();
      const focalOffsetX = focalX - size.width / 2;
      const focalOffsetY = focalY - size.height / 2;
      transform.set({
        x: focalOffsetX + (x - focalOffsetX) * scaleChange,
        y: focalOffsetY + (y - focalOffsetY) * scaleChange,
        scale: scale * scaleChange,
      });
    })
    .onEnd(endGesture);

  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .enabled(onTap !== undefined)
    .onStart(({ x, y }) => {
      'worklet';
      if (onTap) scheduleOnRN(onTap, { x, y });
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
