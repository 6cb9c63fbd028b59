import { useEffect, useState, type PropsWithChildren } from 'react';
import { Animated, Keyboard, Modal, Pressable, StyleSheet } from 'react-native';

import { useDoubleTapGuard } from './use-double-tap-guard';
import { useThemeColors } from './use-theme';

const FADE_DURATION_MS = 150;

interface OverlayProps extends PropsWithChildren {
  label: string;
  onDismiss: () => void;
}

/**
 * The modal layer under dialogs and sheets. The scrim and Android's Back button dismiss it.
 * The native modal is not animated, because iOS cannot present one while another is closing.
 */
export function Overlay({ label, onDismiss, children }: OverlayProps) {
  const colors = useThemeColors();
  const handleScrimPress = useDoubleTapGuard(onDismiss);
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Keyboard.dismiss();
    const fade = Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    });
    fade.start();
    return () => fade.stop();
  }, [opacity]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { opacity, backgroundColor: colors.scrim }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={handleScrimPress}
        />
        {children}
      </Animated.View>
    </Modal>
  );
}
