import { mapKeys, mapValues } from 'es-toolkit';
import { colorScheme, vars } from 'nativewind';
import { createContext, type ReactNode, useContext, useEffect } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';

import { COLORS, type ColorScheme, type Palette } from './colors';

const VARIABLES = mapValues(COLORS, palette =>
  vars(mapKeys(palette, (_color, token) => `--color-${token}`)),
);

const ColorSchemeContext = createContext<ColorScheme>('light');

interface ThemeProviderProps {
  preference: ColorScheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({
  preference,
  children,
}: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  // For what the system draws: scroll indicators, refresh spinners and menus.
  useEffect(() => colorScheme.set(preference), [preference]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <View className="flex-1" style={VARIABLES[scheme]}>
        <View className="flex-1 overflow-hidden bg-surface">{children}</View>
      </View>
    </ColorSchemeContext>
  );
}

/** For props that take a colour value; everything else uses classes. */
export function useTheme(): { scheme: ColorScheme; colors: Palette } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: COLORS[scheme] };
}
