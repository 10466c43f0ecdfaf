import type { ComponentProps, ReactElement } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';
import { TextField } from '../../../components/TextField';
import { SCANNED_FIELDS, type EditorValues } from '../../../domain/editor/editorValues';
import { ScanMark } from './ScanMark';

interface FormTextFieldProps extends Omit<ComponentProps<typeof TextField>, 'value' | 'error'> {
  name: FieldPathByValue<EditorValues, string>;
}

export function FormTextField({ name, onChangeText, ...fieldProps }: FormTextFieldProps): ReactElement {
  const { field, fieldState } = useController<EditorValues, typeof name>({ name });
  const scannedField = SCANNED_FIELDS.find((candidate) => candidate === name);
  return (
    <TextField
      value={field.value}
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
