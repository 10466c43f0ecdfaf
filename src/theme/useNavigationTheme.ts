import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from './theme';
import { FONT_FAMILIES } from './typography';

const FONTS: NavigationTheme['fonts'] = {
  regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
  medium: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
  bold: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
  heavy: { fontFamily: FONT_FAMILIES.extrabold, fontWeight: 'normal' },
};

export function useNavigationTheme(): NavigationTheme {
  const { colors, colorScheme } = useTheme();
  return useMemo(() => {
    const { primary, background, surface, text, border, missed } = colors;
    return {
      dark: colorScheme === 'dark',
      colors: { primary, background, card: surface, text, border, notification: missed },
      fonts: FONTS,
    };
  }, [colors, colorScheme]);
}
