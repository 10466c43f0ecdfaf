import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { describeSaveFailure } from './saveFailure';

interface SaveFooterProps {
  label: string;
  mutation: Pick<UseMutationResult, 'error' | 'isPending' | 'isSuccess'>;
  onPress: () => void;
}

/** The button of a form that closes once it is saved, below the reason why the last attempt failed. */
export function SaveFooter({
  label,
  mutation: { error, isPending, isSuccess },
  onPress,
}: SaveFooterProps): ReactElement {
  return (
    <>
      {error !== null && <Banner kind="error" text={describeSaveFailure(error)} />}
      <Button label={label} isBusy={isPending || isSuccess} onPress={onPress} />
    </>
  );
}
