import { createContext, use } from 'react';
import type { TextStyle } from 'react-native';
import { COLORS, type Colors, type ColorScheme } from './colors';
import { FONT_FAMILIES, TYPE_SCALE, type TextVariant } from './typography';

export interface Theme {
  colors: Colors;
  colorScheme: ColorScheme;
  /** The factor by which text is enlarged, whether the system or the theme applies it. */
  fontScale: number;
  /** True when the system scales text, so the theme's font sizes are unscaled. */
  allowFontScaling: boolean;
  /** True when rows should stack their parts vertically. */
  isLargeText: boolean;
}

const LARGE_TEXT_FONT_SCALE = 1.35;

export function createTheme(colorScheme: ColorScheme, fontScale: number, allowFontScaling: boolean): Theme {
  const isLargeText = fontScale >= LARGE_TEXT_FONT_SCALE;
  return { colors: COLORS[colorScheme], colorScheme, fontScale, allowFontScaling, isLargeText };
}

export const ThemeContext = createContext(createTheme('light', 1, true));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns the font of `variant`. Pass `theme.allowFontScaling` to the element that uses it. */
export function getFontStyle(
  { allowFontScaling, fontScale }: Theme,
  variant: TextVariant,
  maxScale = TYPE_SCALE[variant].maxScale ?? Infinity,
): Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight' | 'letterSpacing'> {
  const { size, lineHeight, weight, letterSpacing } = TYPE_SCALE[variant];
  const scale = allowFontScaling ? 1 : Math.min(fontScale, maxScale);
  return { fontFamily: FONT_FAMILIES[weight], fontSize: size * scale, lineHeight: lineHeight * scale, letterSpacing };
}
