import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { createStyleHook } from './use-theme';

interface EmptyStateProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** Fills an area that has no content, and says what to do next. `children` are its actions. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <ScrollView style={layout.fill} contentContainerStyle={[layout.centered, styles.content]}>
      <View style={styles.illustration}>{illustration}</View>
      <AppText variant="figure" role="heading" style={layout.centeredText}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" style={[layout.centeredText, styles.message]}>
        {message}
      </AppText>
      {children}
    </ScrollView>
  );
}

/** An icon on a disc, as the illustration of an EmptyState. */
export function IconIllustration({ icon }: { icon: IconName }) {
  const styles = useStyles();
  return (
    <View style={[layout.centered, styles.disc]}>
      <Icon name={icon} size={34} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.page },
  illustration: { marginBottom: spacing.sm },
  message: { maxWidth: 290 },
  disc: { width: 84, height: 84, borderRadius: 42, backgroundColor: colors.primaryContainer },
}));
