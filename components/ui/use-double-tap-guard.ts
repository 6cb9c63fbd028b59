import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/theme';

const DOUBLE_TAP_RADIUS = 24;

type PressHandler = (event: GestureResponderEvent) => void;

/** Shared by all controls. */
let lastPress: { controlId: string; timeStamp: number; pageX: number; pageY: number } | null = null;

/**
 * Wraps `onPress` to ignore the second tap of a double tap that began on another control. The first
 * tap can put a new screen or a dialog, and so its Save or Delete button, under the finger.
 */
export function useDoubleTapGuard(onPress: PressHandler | null | undefined): PressHandler {
  const controlId = useId();
  return (event) => {
    if (acceptPress(controlId, event)) onPress?.(event);
  };
}

function acceptPress(
  controlId: string,
  { timeStamp, nativeEvent }: GestureResponderEvent,
): boolean {
  const { pageX, pageY } = nativeEvent;
  const isSecondTap =
    lastPress !== null &&
    lastPress.controlId !== controlId &&
    Math.abs(timeStamp - lastPress.timeStamp) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - lastPress.pageX, pageY - lastPress.pageY) < DOUBLE_TAP_RADIUS;
  if (!isSecondTap) lastPress = { controlId, timeStamp, pageX, pageY };
  return !isSecondTap;
}
