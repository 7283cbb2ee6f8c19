import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { SheetProvider } from '../components/sheets/SheetProvider';
import { ToastHost } from '../components/Toast';
import { useTheme } from '../styles/ThemeProvider';
import { RootStack } from './RootStack';

export function Navigation(): ReactNode {
  const { scheme, colors } = useTheme();
  // Shows behind screens during a transition, so it must follow the theme.
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.surface },
    }),
    [scheme, colors],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <SheetProvider>
        <RootStack />
      </SheetProvider>
      <ToastHost />
    </NavigationContainer>
  );
}
