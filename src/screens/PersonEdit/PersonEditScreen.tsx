import type { ReactElement } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { StackScreen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { usePeople } from '../../queries/usePeople';
import { PersonForm } from './PersonForm';

export function PersonEditScreen(props: RootScreenProps<'PersonEdit'>): ReactElement {
  const { data: people, isError, error, refetch } = usePeople();
  if (people !== undefined) return <PersonForm {...props} people={people} />;
  return (
    <StackScreen onCancel={() => props.navigation.goBack()}>
      {isError ? <ErrorState error={error} onRetry={() => void refetch()} /> : <LoadingState rowCount={2} />}
    </StackScreen>
  );
}
