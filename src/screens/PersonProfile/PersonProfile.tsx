import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FloatingActionButton } from '../../components/FloatingActionButton';
import { PersonAvatar } from '../../components/PersonAvatar';
import { StackScreen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { describeMedicationCount } from '../../domain/overview/describePerson';
import type { PersonOverview } from '../../domain/overview/overview';
import { ProfileHeader } from '../medications/ProfileHeader';
import { MedicationRow } from './MedicationRow';

const SEGMENTS = [
  { value: 'current', label: 'Current' },
  { value: 'past', label: 'Past' },
] as const;

const EMPTY_TEXTS = {
  current: { title: 'Nothing to take yet', text: 'Type a medication in, find it in the catalog or scan its label.' },
  past: { title: 'No past medications', text: 'A medication moves here when it ends. Its history is kept.' },
};

export function PersonProfile({ overview }: { overview: PersonOverview }): ReactElement {
  const navigation = useNavigation();
  const [segment, setSegment] = useState<'current' | 'past'>('current');
  const { person } = overview;
  const medications = segment === 'current' ? overview.currentMedications : overview.pastMedications;
  const birthYear = person.birthYear === null ? '' : `Born ${person.birthYear} · `;

  function addMedication(): void {
    setSegment('current');
    navigation.navigate('AddMedication', { personId: person.id });
  }

  return (
    <StackScreen
      scrolledTitle={person.name}
      onBack={() => navigation.goBack()}
      action={{
        label: 'Edit',
        accessibilityLabel: `Edit ${person.name}`,
        onPress: () => navigation.navigate('PersonEdit', { personId: person.id }),
      }}
      floatingAction={<FloatingActionButton icon={Plus} label="Add medication" onPress={addMedication} />}
    >
      <ProfileHeader picture={<PersonAvatar person={person} size={64} />}>
        <Text role="heading" variant="title">
          {person.name}
        </Text>
        <Text variant="secondary">{birthYear + describeMedicationCount(overview)}</Text>
      </ProfileHeader>
      {person.allergies !== '' && <Banner kind="warning" title="Allergies" text={person.allergies} />}
      {!person.areRemindersOn && <Banner icon={BellOff} text={`Reminders are off for ${person.name}.`} />}
      <SegmentedControl label="Medications" options={SEGMENTS} value={segment} onChange={setSegment} />
      {medications.length === 0 ? (
        <EmptyState illustration="medications" isCompact {...EMPTY_TEXTS[segment]} />
      ) : (
        <ListGroup>
          {medications.map((item) => (
            <MedicationRow key={item.medication.id} overview={item} />
          ))}
        </ListGroup>
      )}
    </StackScreen>
  );
}
