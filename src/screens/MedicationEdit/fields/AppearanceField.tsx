import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import type { ChoiceProps } from '../../../components/choice';
import { ListRow } from '../../../components/ListRow';
import { MedicationIcon } from '../../../components/MedicationIcon';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { EditorValues } from '../../../domain/editor/editorValues';
import { ICON_COLORS, ICON_SHAPES, type IconShape, type MedicationAppearance } from '../../../domain/medication/forms';
import { capitalize } from '../../../domain/text/phrases';
import { createStyles } from '../../../theme/createStyles';
import { SPACING } from '../../../theme/layout';

const SHAPE_LABELS: Record<IconShape, string> = {
  roundTablet: 'Round tablet',
  ovalTablet: 'Oval tablet',
  capsule: 'Capsule',
  liquid: 'Bottle',
  injection: 'Syringe',
  topical: 'Tube',
  inhaler: 'Inhaler',
  drops: 'Drop',
  patch: 'Patch',
  other: 'Other',
};

function IconChoices({ label, options, value, onChange }: ChoiceProps<MedicationAppearance>): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => {
          const isSelected = option.value.shape === value?.shape && option.value.color === value.color;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.choice, isSelected && styles.selectedChoice]}
            >
              <MedicationIcon {...option.value} size={50} />
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

export function AppearanceField(): ReactElement {
  const { value, onChange } = useController<EditorValues, 'appearance'>({ name: 'appearance' }).field;
  const [isOpen, setIsOpen] = useState(false);
  const description = `${SHAPE_LABELS[value.shape]}, ${value.color}`;
  const shapes = ICON_SHAPES.map((shape) => ({ value: { ...value, shape }, label: SHAPE_LABELS[shape] }));
  const colors = ICON_COLORS.map((color) => ({ value: { ...value, color }, label: capitalize(color) }));
  const close = (): void => setIsOpen(false);
  return (
    <View>
      <ListRow
        label="Icon"
        title={description}
        accessibilityLabel={`Icon, ${description}`}
        value={<MedicationIcon {...value} size={40} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Icon" isOpen={isOpen} onClose={close} footer={<Button label="Done" onPress={close} />}>
        <IconChoices label="Shape" options={shapes} value={value} onChange={onChange} />
        <IconChoices label="Color" options={colors} value={value} onChange={onChange} />
      </Sheet>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  choice: { padding: 3, borderRadius: 20, borderWidth: 2.5, borderColor: 'transparent' },
  selectedChoice: { borderColor: colors.primary },
}));
