import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { getFontStyle, useTheme, type Theme } from '../theme/theme';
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

type TextAppearance = Required<Pick<TextProps, 'variant' | 'color' | 'weight'>> & Pick<TextProps, 'align' | 'maxScale'>;

const stylesByTheme = new WeakMap<Theme, Map<string, TextStyle>>();

/** Text is the most frequent element, and a style that is the same object each time costs least to render. */
function getTextStyle(theme: Theme, { variant, color, weight, maxScale, align }: TextAppearance): TextStyle {
  const styles = stylesByTheme.get(theme) ?? new Map<string, TextStyle>();
  const key = [variant, color, weight, maxScale, align].join();
  const style =
    styles.get(key) ??
    StyleSheet.create({
      text: {
        ...getFontStyle(theme, variant, maxScale),
        color: theme.colors[color],
        fontFamily: FONT_FAMILIES[weight],
        textAlign: align,
      },
    }).text;
  stylesByTheme.set(theme, styles.set(key, style));
  return style;
}

export const Text = memo(function Text({
  variant = 'body',
  color = variant === 'secondary' || variant === 'label' ? 'textSecondary' : 'text',
  weight = TYPE_SCALE[variant].weight,
  maxScale = TYPE_SCALE[variant].maxScale,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      allowFontScaling={theme.allowFontScaling}
      maxFontSizeMultiplier={maxScale}
      style={[getTextStyle(theme, { variant, color, weight, maxScale, align }), style]}
      {...textProps}
    />
  );
});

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
