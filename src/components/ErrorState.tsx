import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { getUserMessage } from '../domain/errors';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title?: string;
  /** The message of a `UserFacingError` replaces `text`. */
  error?: unknown;
  text?: string;
  onRetry?: () => void;
}

export function ErrorState({
  title = 'This didn’t load',
  error,
  text = 'Nothing was changed. Please try again.',
  onRetry,
}: ErrorStateProps): ReactElement {
  useAnnouncement(title);
  return (
    <EmptyState
      illustration="error"
      title={title}
      text={getUserMessage(error, text)}
      action={onRetry && { label: 'Retry', icon: RotateCw, onPress: onRetry }}
    />
  );
}
