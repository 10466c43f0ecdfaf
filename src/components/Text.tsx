import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { getFontStyle, useTheme } from '../theme/theme';
import { FONT_FAMILIES, TYPE_SCALE, type FontWeight, type TextVariant } from '../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the `secondary` and `label` variants, and otherwise to `text`. */
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Caps enlargement, for text inside a shape of fixed size. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  color = variant === 'secondary' || variant === 'label' ? 'textSecondary' : 'text',
  weight = TYPE_SCALE[variant].weight,
  maxScale = TYPE_SCALE[variant].maxScale,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const theme = useTheme();
  const fontStyle = getFontStyle(theme, variant, maxScale);
  return (
    <NativeText
      allowFontScaling={theme.allowFontScaling}
      maxFontSizeMultiplier={maxScale}
      style={[fontStyle, { color: theme.colors[color], fontFamily: FONT_FAMILIES[weight], textAlign: align }, style]}
      {...textProps}
    />
  );
}

interface SpanProps {
  color?: ColorName;
  weight?: FontWeight;
  children: ReactNode;
}

/** A run inside `Text` that inherits everything except the given color and weight. */
export function Span({ color, weight, children }: SpanProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText style={[color && { color: colors[color] }, weight && { fontFamily: FONT_FAMILIES[weight] }]}>
      {children}
    </NativeText>
  );
}
