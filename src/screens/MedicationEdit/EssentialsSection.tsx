import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard, View, type TextInput } from 'react-native';
import { ListGroup } from '../../components/Card';
import { MedicationIcon } from '../../components/MedicationIcon';
import { changeForm } from '../../domain/editor/detailChanges';
import type { EditorValues } from '../../domain/editor/editorValues';
import { FORM_DEFAULTS, FORM_LABELS, MEDICATION_FORMS } from '../../domain/medication/forms';
import type { CatalogChoice } from '../catalog/catalogChoice';
import { useChangeValues } from './editorSession';
import { FormTextField } from './fields/FormTextField';
import { NameSuggestions } from './fields/NameSuggestions';
import { ScannedSelectField } from './fields/ScannedSelectField';

const FORM_OPTIONS = MEDICATION_FORMS.map((form) => ({
  value: form,
  label: FORM_LABELS[form],
  leading: <MedicationIcon {...FORM_DEFAULTS[form].appearance} size={32} />,
}));

export function EssentialsSection(): ReactElement {
  const { getValues, setValue } = useFormContext<EditorValues>();
  const changeValues = useChangeValues();
  const [form, appearance] = useWatch<EditorValues, ['form', 'appearance']>({ name: ['form', 'appearance'] });
  const [isSuggesting, setIsSuggesting] = useState(false);
  const strengthRef = useRef<ComponentRef<typeof TextInput>>(null);

  function handleNameChange(): void {
    if (getValues('catalogId') !== null) setValue('catalogId', null, { shouldDirty: true });
    setIsSuggesting(true);
  }

  function applyCatalogChoice(choice: CatalogChoice): void {
    changeValues((values) => ({ ...changeForm(values, choice.form ?? values.form), ...choice }));
    setIsSuggesting(false);
    if (choice.strength === undefined) strengthRef.current?.focus();
    else Keyboard.dismiss();
  }

  return (
    <ListGroup>
      <View>
        <FormTextField
          name="name"
          label="Name"
          placeholder="Add the name"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={handleNameChange}
          onSubmitEditing={() => strengthRef.current?.focus()}
        />
        {isSuggesting && <NameSuggestions onChoose={applyCatalogChoice} onHide={() => setIsSuggesting(false)} />}
      </View>
      <FormTextField
        ref={strengthRef}
        name="strength"
        label="Strength"
        placeholder="Such as 10 mg"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onFocus={() => setIsSuggesting(false)}
      />
      <ScannedSelectField
        field="form"
        label="Form"
        options={FORM_OPTIONS}
        value={form}
        leading={<MedicationIcon {...appearance} size={40} />}
        onChange={(chosenForm) => changeValues((values) => changeForm(values, chosenForm))}
      />
    </ListGroup>
  );
}
