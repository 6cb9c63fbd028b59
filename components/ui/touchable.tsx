import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MIN_TOUCH_TARGET } from '@/constants/theme';

import { useDoubleTapGuard } from './use-double-tap-guard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a minimum target size and pressed feedback. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps) {
  const handlePress = useDoubleTapGuard(onPress);
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET },
  dimmed: { opacity: 0.75 },
  scaled: { transform: [{ scale: 0.98 }] },
});
