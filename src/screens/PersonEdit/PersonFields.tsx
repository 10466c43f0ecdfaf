import type { ComponentProps, ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/Card';
import { PersonAvatar } from '../../components/PersonAvatar';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import type { PersonFormValues } from '../../domain/person/personForm';
import type { PersonDetails } from '../../domain/person/personSchema';
import { SPACING } from '../../theme/layout';
import { ColorPicker } from './ColorPicker';

type PersonControl = Control<PersonFormValues, unknown, PersonDetails>;

interface PersonTextFieldProps extends ComponentProps<typeof TextField> {
  control: PersonControl;
  name: 'name' | 'birthYear' | 'allergies';
}

function PersonTextField({ control, name, ...fieldProps }: PersonTextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField value={field.value} onChangeText={field.onChange} error={fieldState.error?.message} {...fieldProps} />
  );
}

export function PersonFields({ control, isNew }: { control: PersonControl; isNew: boolean }): ReactElement {
  const name = useWatch({ control, name: 'name' });
  const color = useController({ control, name: 'color' }).field;
  const reminders = useController({ control, name: 'areRemindersOn' }).field;
  return (
    <>
      <View style={styles.avatar}>
        <PersonAvatar person={{ name: name.trim() || '?', color: color.value }} size={80} />
      </View>
      <ListGroup>
        <PersonTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Mom, Leo, Me…"
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={isNew}
        />
        <ColorPicker value={color.value} onChange={color.onChange} />
      </ListGroup>
      <ListGroup>
        <PersonTextField
          control={control}
          name="birthYear"
          label="Birth year"
          placeholder="Optional"
          keyboardType="number-pad"
        />
        <PersonTextField
          control={control}
          name="allergies"
          label="Allergies"
          placeholder="Optional. Shown on reports."
          multiline
        />
      </ListGroup>
      <ListGroup>
        <SwitchRow
          title="Reminders"
          subtitle="For all of this person’s medications"
          value={reminders.value}
          onChange={reminders.onChange}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', paddingBottom: SPACING.xs } });
