import type { ReactElement } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';
import { SwitchRow } from '../../../components/SwitchRow';
import type { EditorValues } from '../../../domain/editor/editorValues';

interface FormSwitchRowProps {
  name: FieldPathByValue<EditorValues, boolean>;
  title: string;
  subtitle?: string;
}

export function FormSwitchRow({ name, ...rowProps }: FormSwitchRowProps): ReactElement {
  const { field } = useController<EditorValues, typeof name>({ name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
}
