import type { ComponentRef, ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { MIN_TOUCH_TARGET } from '../theme/layout';
import { getFontStyle, useTheme } from '../theme/theme';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** A themed text input with no frame. Its container shows focus. */
export function BareInput({ style, ...inputProps }: BareInputProps): ReactElement {
  const { allowFontScaling, colors, colorScheme } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      allowFontScaling={allowFontScaling}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStyles((theme) => {
  // iOS misplaces the text of a single-line input that has a lineHeight.
  const { fontFamily, fontSize } = getFontStyle(theme, 'body');
  return {
    input: {
      fontFamily,
      fontSize,
      color: theme.colors.text,
      minHeight: MIN_TOUCH_TARGET,
      minWidth: MIN_TOUCH_TARGET,
      padding: 0,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  };
});
