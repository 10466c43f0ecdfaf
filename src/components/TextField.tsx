import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { SPACING } from '../theme/layout';
import { BareInput, type BareInputProps } from './BareInput';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Text } from './Text';

interface TextFieldProps extends FieldProps, Omit<BareInputProps, 'style'> {
  /** Shows "28/500". Unlike `maxLength`, it never cuts pasted text. */
  counterLimit?: number;
  /** Beside the label, such as a badge. */
  labelAccessory?: ReactNode;
  /** Beside the input, such as a unit or a button. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  style,
  counterLimit,
  labelAccessory,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const length = inputProps.value?.length ?? 0;
  const validLabelColor = isFocused ? 'primary' : 'textSecondary';
  return (
    <FieldFrame hint={hint} error={error} isActive={isFocused} style={style}>
      <View style={styles.labelRow}>
        <Text aria-hidden variant="label" color={error === undefined ? validLabelColor : 'missed'} style={styles.label}>
          {label}
        </Text>
        {labelAccessory}
        {counterLimit !== undefined && (
          <Text variant="label" color={length > counterLimit ? 'missed' : 'textSecondary'}>
            {`${length}/${counterLimit}`}
          </Text>
        )}
      </View>
      <View style={styles.inputRow}>
        <BareInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ fontScale, isLargeText }) => ({
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  // The input's touch target is taller than its text, so it extends under the label.
  inputRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: isLargeText ? 0 : -10,
    paddingBottom: isLargeText ? SPACING.sm : 0,
    paddingHorizontal: SPACING.lg,
  },
  input: { flex: 1 },
  multilineInput: { minHeight: 92 * fontScale, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
