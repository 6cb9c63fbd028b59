import type { FallbackProps } from 'react-error-boundary';

import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { useLocalizer } from '@/lib/i18n/use-localizer';

/** Replaces the navigator after a render error. Retry mounts it again at the home screen. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useLocalizer();
  return (
    <Screen>
      <ErrorState
        title={t('errors.renderFailedTitle')}
        message={t('errors.renderFailed')}
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
