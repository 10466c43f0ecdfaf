import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import type { ColorScheme } from './colors';
import { createTheme, ThemeContext } from './theme';

interface ThemeProviderProps {
  /** Replaces the system's color scheme. */
  colorScheme?: ColorScheme;
  /** Replaces the system's text size. */
  fontScale?: number;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, fontScale, children }: ThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const systemFontScale = useWindowDimensions().fontScale;
  const theme = useMemo(
    () => createTheme(colorScheme ?? systemColorScheme, fontScale ?? systemFontScale, fontScale === undefined),
    [colorScheme, systemColorScheme, fontScale, systemFontScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
