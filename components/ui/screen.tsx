import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useLayoutSize } from '@/lib/hooks/use-layout-size';

import { FixedArea } from './font-scale';
import { Column, layout } from './layout';
import { ToastOutlet } from './toast';
import { createStyleHook } from './use-theme';

/** Room for a field's bottom edge and its error message, between the caret and the footer. */
const FOCUSED_FIELD_CLEARANCE = 48;

/** The page, clear of the status bar. */
export function Screen({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>;
}

interface ScreenFooterProps extends PropsWithChildren {
  /** Draws the footer as a bar, for content that scrolls under it. */
  isDocked?: boolean;
}

/** Holds a screen's main actions above the home indicator, and shows toasts above them. */
export function ScreenFooter({ isDocked = false, children }: ScreenFooterProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <FixedArea>
      <View style={[isDocked && styles.dockedFooter, { paddingBottom: insets.bottom }]}>
        <View>
          <ToastOutlet />
          {children && <Column style={styles.footerContent}>{children}</Column>}
        </View>
      </View>
    </FixedArea>
  );
}

/** A docked footer that stays above the keyboard. */
export function StickyFooter({ children, onLayout }: Pick<ViewProps, 'children' | 'onLayout'>) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} onLayout={onLayout}>
      <ScreenFooter isDocked={Boolean(children)}>{children}</ScreenFooter>
    </KeyboardStickyView>
  );
}

interface ScrollScreenProps extends PropsWithChildren {
  header: ReactNode;
  footer?: ReactNode;
  gap?: keyof typeof spacing;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A scrolling page. Its footer and its focused field stay above the keyboard. */
export function ScrollScreen({
  header,
  footer,
  gap = 'lg',
  scrollRef,
  children,
}: ScrollScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const footerHeightAboveKeyboard = footerSize ? footerSize.height - insets.bottom : 0;

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        style={layout.fill}
        bottomOffset={footerHeightAboveKeyboard + FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <Column gap={gap} style={styles.scrollContent}>
          {children}
        </Column>
      </KeyboardAwareScrollView>
      <StickyFooter onLayout={handleFooterLayout}>{footer}</StickyFooter>
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: {
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  dockedFooter: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.divider },
  footerContent: { paddingHorizontal: spacing.page, paddingVertical: spacing.md },
}));
