import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { TabScreen } from '../../components/Screen';
import type { PeopleStackParams } from '../../navigation/routes';
import { usePersonOverviews } from '../../queries/useOverviews';
import { PersonCard } from './PersonCard';

export function PeopleScreen({ navigation }: NativeStackScreenProps<PeopleStackParams, 'PeopleList'>): ReactElement {
  const rootNavigation = useNavigation();
  const { data: overviews, isError, error, refetch } = usePersonOverviews(useIsFocused());
  const addPerson = (): void => rootNavigation.navigate('PersonEdit');
  const openProfile = useCallback(
    (personId: string) => navigation.navigate('PersonProfile', { personId }),
    [navigation],
  );

  function renderContent(): ReactNode {
    if (isError) return <ErrorState error={error} onRetry={() => void refetch()} />;
    if (overviews === undefined) return <LoadingState label="Loading people" />;
    if (overviews.length === 0) {
      return (
        <EmptyState
          illustration="people"
          title="Who takes medications?"
          text="Start with yourself or someone you care for. Each person gets their own list."
          action={{ label: 'Add the first person', icon: Plus, onPress: addPerson }}
        />
      );
    }
    return overviews.map((overview) => (
      <PersonCard key={overview.person.id} overview={overview} onOpen={openProfile} />
    ));
  }

  return (
    <TabScreen
      title="People"
      trailing={<IconButton icon={Plus} label="Add a person" variant="tinted" onPress={addPerson} />}
    >
      {renderContent()}
    </TabScreen>
  );
}
