import type { ReactElement } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { StackScreen } from '../../components/Screen';

interface FailureScreenProps {
  title: string;
  text: string;
  onRetry: () => void;
}

/** Takes the place of the whole app. */
export function FailureScreen(props: FailureScreenProps): ReactElement {
  return (
    <StackScreen>
      <ErrorState {...props} />
    </StackScreen>
  );
}
