import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { CORNER_RADIUS, spacing } from '@/constants/theme';
import { useRequiredContext } from '@/lib/hooks/use-required-context';

import { AppText } from './app-text';
import { Icon } from './icon';
import { layout, Row } from './layout';
import { createStyleHook } from './use-theme';

const TOAST_DURATION_MS = 2500;

/** An object, so that repeating a text restarts the timer. */
interface Toast {
  text: string;
}

const ToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<((text: string) => void) | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={(text) => setToast({ text })}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

/** Returns a function that briefly confirms a completed action. */
export function useShowToast() {
  return useRequiredContext(ShowToastContext);
}

/** Shows the current toast above its own position, while its screen has the focus. */
export function ToastOutlet() {
  const styles = useStyles();
  const toast = useContext(ToastContext);
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;

  return (
    <View style={styles.anchor}>
      <Row style={styles.toast}>
        <Icon name="check" size={16} color="background" />
        <AppText variant="secondary" color="background" style={layout.shrink}>
          {toast.text}
        </AppText>
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  anchor: {
    position: 'absolute',
    bottom: '100%',
    left: spacing.page,
    right: spacing.page,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.onSurface,
  },
}));
