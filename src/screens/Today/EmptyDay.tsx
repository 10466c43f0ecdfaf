import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useDialog } from '../../components/DialogProvider';
import { EmptyState } from '../../components/EmptyState';
import type { Person } from '../../domain/person/person';

interface EmptyDayProps {
  isToday: boolean;
  /** The people that the filter shows. */
  people: readonly Person[];
}

export function EmptyDay({ isToday, people }: EmptyDayProps): ReactElement {
  const navigation = useNavigation();
  const dialog = useDialog();

  async function addMedication(): Promise<void> {
    const options = people.map(({ id, name }) => ({ value: id, label: name }));
    const personId =
      options.length === 1 ? options[0]?.value : await dialog.choose({ title: 'Who is it for?', options });
    if (personId) navigation.navigate('AddMedication', { personId });
  }

  if (!isToday) return <EmptyState illustration="medications" title="Nothing scheduled on this day" isCompact />;
  const hasPeople = people.length > 0;
  return (
    <EmptyState
      illustration="medications"
      title="Nothing scheduled today"
      text={
        hasPeople ? 'Add a medication and its doses will show up here.' : 'Start with yourself or someone you care for.'
      }
      action={
        hasPeople
          ? { label: 'Add medication', icon: Plus, onPress: () => void addMedication() }
          : { label: 'Add the first person', icon: Plus, onPress: () => navigation.navigate('PersonEdit') }
      }
    />
  );
}
