import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { PERSON_COLORS } from '../../domain/person/person';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/layout';

export function ColorPicker({ value, onChange }: { value: string; onChange: (color: string) => void }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        Color
      </Text>
      <View role="radiogroup" aria-label="Color" style={styles.swatches}>
        {PERSON_COLORS.map(({ value: color, name }) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={name}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.target}
          >
            <View style={[styles.ring, color === value && { borderColor: color }]}>
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {color === value && <Icon icon={Check} color="onPersonColor" size={18} strokeWidth={3} />}
              </View>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  field: { gap: SPACING.xs, paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  target: { width: '25%', alignItems: 'center' },
  ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.round },
  swatch: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
}));
