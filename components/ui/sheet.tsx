import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/lib/i18n/use-localizer';

import { AppText } from './app-text';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Overlay } from './overlay';
import { createStyleHook } from './use-theme';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A bottom sheet as tall as its content. It is open while it is mounted. */
export function Sheet({ footer, children, ...frameProps }: SheetProps & { footer?: ReactNode }) {
  const styles = useStyles();
  return (
    <SheetFrame {...frameProps}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Column gap="lg" style={styles.section}>
          {children}
        </Column>
      </ScrollView>
      {footer && <Column style={styles.section}>{footer}</Column>}
    </SheetFrame>
  );
}

/** A sheet without padding, for content that scrolls by itself. */
export function SheetFrame({ title, onClose, children }: SheetProps) {
  const { t } = useLocalizer();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Overlay label={title} onDismiss={onClose}>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.container}>
        <View
          style={[
            styles.sheet,
            { marginTop: insets.top + spacing.lg, paddingBottom: insets.bottom },
          ]}
        >
          <Row style={styles.header}>
            <AppText variant="heading" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 450,
    borderTopLeftRadius: spacing.page,
    borderTopRightRadius: spacing.page,
    backgroundColor: colors.background,
  },
  header: { padding: spacing.sm, paddingLeft: spacing.page },
  title: { flex: 1, paddingVertical: spacing.sm },
  section: { paddingHorizontal: spacing.page, paddingBottom: spacing.lg },
}));
