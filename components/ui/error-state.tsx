import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/lib/i18n/use-localizer';

import { Button } from './button';
import { EmptyState, IconIllustration } from './empty-state';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useLocalizer();
  return (
    <EmptyState
      illustration={<IconIllustration icon="alert-triangle" />}
      title={title}
      message={message}
    >
      <Button
        icon="refresh-cw"
        label={t('common.retry')}
        style={styles.button}
        onPress={() => onRetry()}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ button: { minWidth: 200, marginTop: spacing.md } });
