import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useLocalizer } from '@/lib/i18n/use-localizer';

import { ErrorState } from './error-state';
import { layout } from './layout';
import { Screen } from './screen';
import { ScreenHeader } from './screen-header';
import { useThemeColors } from './use-theme';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or its loading or error state. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  const { t } = useLocalizer();
  const colors = useThemeColors();

  if (query.isSuccess) return children(query.data);
  if (query.isError) {
    return (
      <ErrorState
        title={t('errors.loadFailedTitle')}
        message={t('errors.loadFailed')}
        onRetry={query.refetch}
      />
    );
  }
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
      style={layout.fill}
    />
  );
}

/** QueryContent for a whole screen: the loading and error states get a back button. */
export function QueryScreen<Data>({ query, children }: QueryContentProps<Data>) {
  if (query.isSuccess) return children(query.data);
  return (
    <Screen>
      <ScreenHeader />
      <QueryContent query={query}>{children}</QueryContent>
    </Screen>
  );
}
