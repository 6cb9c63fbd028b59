import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogProvider } from '@/components/ui/dialog';
import { ToastProvider } from '@/components/ui/toast';
import { ThemeNameContext } from '@/components/ui/use-theme';
import { createQueryClient } from '@/lib/data/query-client';
import { LocalizerProvider } from '@/lib/i18n/use-localizer';
import type { AppServices } from '@/lib/services/app-services';
import { ServicesContext } from '@/lib/services/services-context';

import { RootStack } from './navigation/root-stack';
import { RecoveryScreen } from './screens/recovery-screen';
import { Startup } from './startup';

export function App({ services }: { services: AppServices }) {
  const [queryClient] = useState(createQueryClient);
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeNameContext value={themeName}>
            <ServicesContext value={services}>
              <QueryClientProvider client={queryClient}>
                <StatusBar style="auto" />
                <LocalizerProvider>
                  <Startup>
                    <ErrorBoundary FallbackComponent={RecoveryScreen}>
                      <ToastProvider>
                        <DialogProvider>
                          <RootStack />
                        </DialogProvider>
                      </ToastProvider>
                    </ErrorBoundary>
                  </Startup>
                </LocalizerProvider>
              </QueryClientProvider>
            </ServicesContext>
          </ThemeNameContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
