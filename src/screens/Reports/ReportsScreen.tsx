import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { PersonFilter } from '../../components/PersonFilter';
import { TabScreen } from '../../components/Screen';
import { usePeople } from '../../queries/usePeople';
import { PersonReport } from './PersonReport';

function ReportsContent(): ReactElement {
  const navigation = useNavigation();
  const { data: people, error, isError, refetch } = usePeople();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  if (isError) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (people === undefined) return <LoadingState />;
  const person = people.find(({ id }) => id === selectedId) ?? people[0];
  if (person === undefined) {
    return (
      <EmptyState
        illustration="reports"
        title="Nothing to report"
        text="Add a person and their medications, and you can share a report with a doctor or pharmacist."
        action={{ label: 'Add a person', icon: Plus, onPress: () => navigation.navigate('PersonEdit') }}
      />
    );
  }
  return (
    <>
      <PersonFilter people={people} selectedId={person.id} onSelect={setSelectedId} />
      <PersonReport personId={person.id} />
    </>
  );
}

export function ReportsScreen(): ReactElement {
  return (
    <TabScreen title="Reports">
      <ReportsContent />
    </TabScreen>
  );
}
