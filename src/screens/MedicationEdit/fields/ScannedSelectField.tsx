import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { SelectField } from '../../../components/SelectField';
import type { ScannedField } from '../../../domain/editor/editorValues';
import { createStyles } from '../../../theme/createStyles';
import { SPACING } from '../../../theme/layout';
import { ScanMark } from './ScanMark';

type ScannedSelectFieldProps<Value> = ComponentProps<typeof SelectField<Value>> & { field: ScannedField };

export function ScannedSelectField<Value>({ field, ...selectProps }: ScannedSelectFieldProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <ScanMark field={field} style={styles.mark} />
      <SelectField {...selectProps} />
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  // The negative margin puts the mark on the line of the field's label, as in a text field.
  mark: {
    justifyContent: isLargeText ? 'flex-start' : 'flex-end',
    marginBottom: isLargeText ? -SPACING.sm : -SPACING.lg,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'none',
  },
}));
