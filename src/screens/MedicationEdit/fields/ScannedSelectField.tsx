import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SelectField } from '../../../components/SelectField';
import type { ScannedField } from '../../../domain/editor/editorValues';
import { SPACING } from '../../../theme/layout';
import { ScanMark } from './ScanMark';

type ScannedSelectFieldProps<Value> = ComponentProps<typeof SelectField<Value>> & { field: ScannedField };

export function ScannedSelectField<Value>({ field, ...selectProps }: ScannedSelectFieldProps<Value>): ReactElement {
  return (
    <View>
      <SelectField {...selectProps} />
      <ScanMark field={field} style={styles.mark} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    justifyContent: 'flex-end',
    marginTop: -SPACING.xs,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'none',
  },
});
