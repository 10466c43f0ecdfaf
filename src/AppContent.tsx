import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { DialogProvider } from './components/DialogProvider';
import { ToastProvider } from './components/ToastProvider';
import { getUserMessage } from './domain/errors';
import { RootNavigator } from './navigation/RootNavigator';
import { useDatabaseInvalidation } from './queries/useDatabaseQuery';
import { AppLockGate } from './screens/privacy/AppLockGate';
import { FailureScreen } from './screens/Startup/FailureScreen';
import { useStartup } from './screens/Startup/useStartup';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <FailureScreen
      title="Something went wrong"
      text="Everything you saved is still here. Retry takes you back to Today."
      onRetry={() => resetErrorBoundary()}
    />
  );
}

export function AppContent(): ReactElement | null {
  useDatabaseInvalidation();
  const settingsQuery = useStartup();
  if (settingsQuery === null) return null;

  if (settingsQuery.data === undefined) {
    const fallbackText = 'Nothing was changed. Check that the phone has free space, then try again.';
    return (
      <FailureScreen
        title="Your data couldn’t be opened"
        text={getUserMessage(settingsQuery.error, fallbackText)}
        onRetry={() => void settingsQuery.refetch()}
      />
    );
  }
  return (
    <AppLockGate>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <ToastProvider>
          <DialogProvider>
            <RootNavigator hasAcceptedDisclaimer={settingsQuery.data.disclaimerAcceptedAt !== null} />
          </DialogProvider>
        </ToastProvider>
      </ErrorBoundary>
    </AppLockGate>
  );
}
