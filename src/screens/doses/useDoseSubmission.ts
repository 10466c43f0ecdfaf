import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

/** Resolves with true when the form has closed, and with false when it stays open. */
type Operation = () => Promise<boolean>;

interface DoseSubmission {
  submit: (operation: Operation) => void;
  error: Error | null;
  isPending: boolean;
  submittedAt: number;
}

/**
 * Ignores a submission while another is running and after the form has closed. The second write of a double tap would
 * replace the Undo of the first.
 */
export function useDoseSubmission(): DoseSubmission {
  const isLocked = useRef(false);
  const { mutate, error, isPending, submittedAt } = useMutation({
    mutationFn: (operation: Operation) => operation(),
    onSettled(hasClosed) {
      isLocked.current = hasClosed === true;
    },
  });

  function submit(operation: Operation): void {
    if (isLocked.current) return;
    isLocked.current = true;
    mutate(operation);
  }
  return { submit, error, isPending, submittedAt };
}
