import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { RADIUS, SHADOWS, SPACING } from '../theme/layout';
import type { ChoiceProps } from './choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, options.length > 3 && styles.fittedTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="secondary" weight="semibold" align="center" color={isSelected ? 'text' : 'textSecondary'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const INSET = 3;

const useStyles = createStyles(({ colors, isLargeText }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.button, backgroundColor: colors.track },
  target: { flexGrow: 1, flexBasis: isLargeText ? 'auto' : 0, maxWidth: '100%', padding: INSET },
  fittedTarget: { flexBasis: 'auto' },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    paddingHorizontal: isLargeText ? SPACING.md : 2,
    borderRadius: RADIUS.button - INSET,
  },
  selectedSegment: { backgroundColor: colors.thumb, boxShadow: SHADOWS.card },
}));
