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

export function ReportsScreen(): ReactElement {
  const navigation = useNavigation();
  const { data: people, error, isError, refetch } = usePeople();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const person = people?.find(({ id }) => id === selectedId) ?? people?.[0];

  if (people !== undefined && person !== undefined) {
    const personFilter = <PersonFilter people={people} selectedId={person.id} onSelect={setSelectedId} />;
    return <PersonReport personId={person.id} personFilter={personFilter} />;
  }

  function renderState(): ReactElement {
    if (isError) return <ErrorState error={error} onRetry={() => void refetch()} />;
    if (people === undefined) return <LoadingState />;
    return (
      <EmptyState
        illustration="reports"
        title="Nothing to report"
        text="Add a person and their medications to make a report for a doctor or pharmacist."
        action={{ label: 'Add a person', icon: Plus, onPress: () => navigation.navigate('PersonEdit') }}
      />
    );
  }

  return <TabScreen title="Reports">{renderState()}</TabScreen>;
}
