import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';

import { Screen } from './screen';
import { ThemeNameContext } from './use-theme';

/** A page that is dark in either theme, as a surround for photos. */
export function DarkScreen({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  return (
    <ThemeNameContext value="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen>{children}</Screen>
    </ThemeNameContext>
  );
}
