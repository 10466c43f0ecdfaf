import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';

interface RemovedStateProps {
  subject: 'person' | 'medication';
  onBack: () => void;
}

/** For a screen whose subject was deleted or replaced by a restore while the screen was open. */
export function RemovedState({ subject, onBack }: RemovedStateProps): ReactElement {
  return (
    <EmptyState
      illustration="search"
      title={`This ${subject} is no longer in the app`}
      action={{ label: 'Go back', onPress: onBack }}
    />
  );
}
