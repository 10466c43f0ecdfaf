import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { StackScreen } from '../../components/Screen';
import { NotFoundError } from '../../domain/errors';

/** The loading and error states of a dose screen. */
export function DosePlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  const navigation = useNavigation();
  const retry = query.error instanceof NotFoundError ? undefined : () => void query.refetch();
  return (
    <StackScreen title="Dose" onBack={() => navigation.goBack()}>
      {query.isError ? (
        <ErrorState title="This dose can’t be shown" error={query.error} onRetry={retry} />
      ) : (
        <LoadingState />
      )}
    </StackScreen>
  );
}
