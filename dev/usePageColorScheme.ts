import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import type { PreviewSettings } from './settings';

/** Resolves `theme` against the browser's preference, and applies the result to the page's own styles. */
export function usePageColorScheme(theme: PreviewSettings['theme']): 'light' | 'dark' {
  const browserScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? browserScheme : theme;
  useEffect(() => {
    document.documentElement.style.colorScheme = colorScheme;
  }, [colorScheme]);
  return colorScheme;
}
