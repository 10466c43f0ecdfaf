import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View, type TextInputProps } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { MIN_TOUCH_TARGET, RADIUS } from '../theme/layout';
import { useTheme } from '../theme/theme';
import { FONT_FAMILIES } from '../theme/typography';
import { BareInput } from './BareInput';
import { useControlFill } from './ContainerContext';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  label: string;
  /** The text as typed. The form parses it. */
  value: string;
  onChangeText: (text: string) => void;
  onStep: (direction: -1 | 1) => void;
  unit?: string;
  canDecrease?: boolean;
  canIncrease?: boolean;
  keyboardType?: TextInputProps['keyboardType'];
  error?: string;
}

const CHARACTER_WIDTH = 12;

export function Stepper({
  label,
  value,
  onChangeText,
  onStep,
  unit,
  canDecrease = true,
  canIncrease = true,
  keyboardType = 'decimal-pad',
  error,
}: StepperProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useControlFill();
  const [isFocused, setIsFocused] = useState(false);
  const width = Math.max(MIN_TOUCH_TARGET, (value.length + 1) * CHARACTER_WIDTH * useTheme().fontScale);
  return (
    <View style={styles.container}>
      <View
        style={[styles.box, { backgroundColor }, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <IconButton
          icon={Minus}
          iconSize={18}
          label={`Decrease ${label}`}
          isDisabled={!canDecrease}
          onPress={() => onStep(-1)}
        />
        <View style={styles.value}>
          <BareInput
            aria-label={label}
            accessibilityHint={error ?? unit}
            value={value}
            onChangeText={onChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            keyboardType={keyboardType}
            selectTextOnFocus
            style={[styles.input, { width }]}
          />
          {unit !== undefined && (
            <Text variant="secondary" weight="semibold" color="text" style={styles.unit}>
              {unit}
            </Text>
          )}
        </View>
        <IconButton
          icon={Plus}
          iconSize={18}
          label={`Increase ${label}`}
          isDisabled={!canIncrease}
          onPress={() => onStep(1)}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { maxWidth: '100%', flexShrink: 1, alignItems: 'flex-start' },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.missed },
  value: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
  input: { maxWidth: '100%', fontFamily: FONT_FAMILIES.bold, textAlign: 'center' },
  unit: { flexShrink: 1 },
}));
