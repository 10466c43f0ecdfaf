import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import type { NumberTextSchema } from '../../domain/text/numberTextSchemas';
import { SaveFooter } from './SaveFooter';

interface NumberSheetProps {
  title: string;
  label: string;
  hint?: string;
  unit: string;
  initialText: string;
  keyboardType: 'number-pad' | 'decimal-pad';
  schema: NumberTextSchema;
  saveLabel: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSave: (value: number) => Promise<void>;
  onClose: () => void;
}

/** Asks for one number. */
export function NumberSheet(props: NumberSheetProps): ReactElement {
  const { title, unit, initialText, schema, saveLabel, onSave, onClose, ...fieldProps } = props;
  const { control, handleSubmit } = useForm({
    defaultValues: { number: initialText },
    resolver: zodResolver(z.object({ number: schema })),
  });
  const saving = useMutation({ mutationFn: onSave, onSuccess: onClose });
  const submit = handleSubmit(({ number }) => saving.mutate(number));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<SaveFooter label={saveLabel} mutation={saving} onPress={() => void submit()} />}
    >
      <Controller
        control={control}
        name="number"
        render={({ field, fieldState }) => (
          <TextField
            {...fieldProps}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            trailing={<Text color="textSecondary">{unit}</Text>}
            autoFocus
            selectTextOnFocus
          />
        )}
      />
    </Sheet>
  );
}
