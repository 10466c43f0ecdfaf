import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { TabScreen } from '../../components/Screen';
import type { TabParams } from '../../navigation/routes';
import { useDisplayedToday } from '../../queries/useDisplayedToday';
import { usePeople } from '../../queries/usePeople';
import { DayView } from './DayView';

export function TodayScreen({ route }: BottomTabScreenProps<TabParams, 'Today'>): ReactElement {
  const todayQuery = useDisplayedToday();
  const peopleQuery = usePeople();
  const failedQueries = [todayQuery, peopleQuery].filter(({ isError }) => isError);

  if (failedQueries.length > 0) {
    return (
      <TabScreen title="Today">
        <ErrorState
          title="Your doses couldn’t be loaded"
          onRetry={() => failedQueries.forEach(({ refetch }) => void refetch())}
        />
      </TabScreen>
    );
  }
  if (!todayQuery.data || !peopleQuery.data) {
    return (
      <TabScreen title="Today">
        <LoadingState />
      </TabScreen>
    );
  }
  return <DayView today={todayQuery.data} people={peopleQuery.data} routeFocus={route.params?.focus} />;
}
