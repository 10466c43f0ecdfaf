import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { StackScreen } from '../../components/Screen';
import type { PeopleStackParams } from '../../navigation/routes';
import { usePersonOverviews } from '../../queries/useOverviews';
import { RemovedState } from '../medications/RemovedState';
import { PersonProfile } from './PersonProfile';

type PersonProfileScreenProps = NativeStackScreenProps<PeopleStackParams, 'PersonProfile'>;

export function PersonProfileScreen({ navigation, route }: PersonProfileScreenProps): ReactElement {
  // The People list has the same query, so a profile opens from the cache.
  const { data: overviews, isError, isStale, error, refetch } = usePersonOverviews(useIsFocused());
  const overview = overviews?.find(({ person }) => person.id === route.params.personId);
  const goBack = (): void => navigation.goBack();

  function renderPlaceholder(): ReactElement {
    if (isError) return <ErrorState error={error} onRetry={() => void refetch()} />;
    // Stale data may predate a person who was just added.
    return isStale ? <LoadingState label="Loading medications" /> : <RemovedState subject="person" onBack={goBack} />;
  }

  if (overview === undefined || isError) return <StackScreen onBack={goBack}>{renderPlaceholder()}</StackScreen>;
  return <PersonProfile key={overview.person.id} overview={overview} />;
}
