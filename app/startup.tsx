import Feather from '@expo/vector-icons/Feather';
import { Spectral_500Medium } from '@expo-google-fonts/spectral/500Medium';
import { Spectral_600SemiBold } from '@expo-google-fonts/spectral/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { RepositoriesContext } from '@/lib/data/repositories-context';
import { useStartup } from '@/lib/data/startup';
import { NewerDatabaseError } from '@/lib/db/errors';
import { useLocalizer } from '@/lib/i18n/use-localizer';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the fonts and the database are ready, then renders `children`. */
export function Startup({ children }: PropsWithChildren) {
  const { t } = useLocalizer();
  const [areFontsLoaded, fontError] = useFonts({
    Spectral_500Medium,
    Spectral_600SemiBold,
    ...Feather.font,
  });
  const { data: repositories, error, isPending, refetch } = useStartup();
  const isSettled = (areFontsLoaded || fontError !== null) && !isPending;

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return <Screen />;
  if (repositories)
    return <RepositoriesContext value={repositories}>{children}</RepositoriesContext>;
  return (
    <Screen>
      <ErrorState
        title={t('errors.databaseFailedTitle')}
        message={t(
          error instanceof NewerDatabaseError ? 'errors.databaseNewer' : 'errors.databaseFailed',
        )}
        onRetry={refetch}
      />
    </Screen>
  );
}
