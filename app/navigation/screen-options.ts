import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '@/constants/theme';

/** Options for a stack whose screens draw their own header. */
export function useStackScreenOptions(
  animation: 'simple_push' | 'slide_from_bottom',
): NativeStackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    animation: isMotionReduced ? 'none' : animation,
    animationDuration: TRANSITION_DURATION_MS,
    // A full-screen back swipe would compete with the map, the photo pager and swipe to delete.
    fullScreenGestureEnabled: false,
  };
}
