import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { savePerson } from '../../actions/personActions';
import { ListGroup } from '../../components/Card';
import { FormScreen } from '../../components/FormScreen';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import type { Person } from '../../domain/person/person';
import { createPersonFormSchema, createPersonFormValues } from '../../domain/person/personForm';
import type { PersonDetails } from '../../domain/person/personSchema';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { ActionRow } from '../forms/ActionRow';
import { SaveFooter } from '../forms/SaveFooter';
import { useDeletion } from '../medications/useDeletion';
import { PersonFields } from './PersonFields';

export function PersonForm({
  navigation,
  route,
  people,
}: RootScreenProps<'PersonEdit'> & { people: Person[] }): ReactElement {
  const services = useServices();
  // The form keeps its subject while a save or a deletion changes `people`.
  const [person] = useState(() => people.find(({ id }) => id === route.params?.personId));
  const [personId] = useState(() => person?.id ?? services.device.createId());
  const [schema] = useState(() => createPersonFormSchema(new Date(services.clock.getNow()).getFullYear()));
  const { control, handleSubmit, formState } = useForm({
    defaultValues: createPersonFormValues(person, people),
    resolver: zodResolver(schema),
  });
  const allowLeaving = useDiscardConfirmation(formState.isDirty);

  const saving = useMutation({
    mutationFn: (details: PersonDetails) => savePerson(services, personId, details),
    onSuccess() {
      allowLeaving();
      const params = { screen: 'PersonProfile', params: { personId }, initial: false } as const;
      if (person === undefined) navigation.popTo('Tabs', { screen: 'People', params });
      else navigation.goBack();
    },
  });
  const deletion = useDeletion(() => {
    allowLeaving();
    navigation.popTo('Tabs', { screen: 'People', params: { screen: 'PeopleList', pop: true } });
  });
  const submit = handleSubmit((details) => saving.mutate(details));

  return (
    <FormScreen
      title={person ? 'Edit person' : 'New person'}
      onCancel={() => navigation.goBack()}
      submitCount={formState.submitCount}
      footer={<SaveFooter label="Save" mutation={saving} onPress={() => void submit()} />}
    >
      <PersonFields control={control} isNew={person === undefined} />
      {person && (
        <ListGroup>
          <ActionRow
            icon={Trash}
            label="Delete person"
            isDestructive
            isDisabled={deletion.isPending}
            onPress={() => deletion.mutate({ name: person.name, personId })}
          />
        </ListGroup>
      )}
    </FormScreen>
  );
}
