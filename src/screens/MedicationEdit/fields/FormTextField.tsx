import type { ComponentProps, ReactElement } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { TextField } from '../../../components/TextField';
import { SCANNED_FIELDS, type EditorValues } from '../../../domain/editor/editorValues';
import { useTheme } from '../../../theme/theme';
import { ScanMark } from './ScanMark';

interface FormTextFieldProps extends Omit<ComponentProps<typeof TextField>, 'value' | 'error'> {
  name: FieldPathByValue<EditorValues, string>;
}

/** Estimates, in points at the default text size, of a character and of the margins around an input. */
const CHARACTER_WIDTH = 9;
const INPUT_MARGIN_WIDTH = 64;

export function FormTextField({ name, onChangeText, ...fieldProps }: FormTextFieldProps): ReactElement {
  const { field, fieldState } = useController<EditorValues, typeof name>({ name });
  const scannedField = SCANNED_FIELDS.find((candidate) => candidate === name);
  const inputWidth = useSafeAreaFrame().width - INPUT_MARGIN_WIDTH;
  const textWidth = field.value.length * CHARACTER_WIDTH * useTheme().fontScale;
  // A single-line input hides the end of long text, so the hint repeats all of it.
  const isClipped = !fieldProps.multiline && textWidth > inputWidth;
  return (
    <TextField
      value={field.value}
      hint={isClipped ? field.value : undefined}
      error={fieldState.error?.message}
      labelAccessory={scannedField && <ScanMark field={scannedField} />}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      {...fieldProps}
    />
  );
}
