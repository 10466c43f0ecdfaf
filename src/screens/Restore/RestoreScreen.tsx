import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactElement } from 'react';
import type { InspectedBackup } from '../../actions/backup/inspectBackup';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogProvider';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { useDateFormatter } from '../../components/useDateFormatter';
import { BackupError } from '../../domain/backup/backupErrors';
import type { EntryCounts } from '../../domain/backup/backupFormat';
import { describeContents } from '../../domain/backup/describeContents';
import { NO_BREAK_SPACE } from '../../domain/text/phrases';
import { toLocalDateTime } from '../../domain/time/instant';
import type { RootScreenProps } from '../../navigation/routes';
import { useEntryCounts } from '../../queries/useEntryCounts';
import { useSettings } from '../../queries/useSettings';
import { ActionScreen } from '../Backup/ActionScreen';
import { ProgressScreen } from '../Backup/ProgressScreen';
import { useReminderPermissionPrompt } from '../reminders/useReminderPermissionPrompt';
import { BackupReview } from './BackupReview';
import { RestoreSteps } from './RestoreSteps';
import { useRestore } from './useRestore';

const SCREEN_TITLE = 'Restore';
const PROGRESS_TITLES = { checking: 'Checking the backup', restoring: 'Restoring your data' };

export function RestoreScreen({ navigation }: RootScreenProps<'Restore'>): ReactElement {
  const dialog = useDialog();
  const countsQuery = useEntryCounts();
  const { formatDate, formatTime } = useDateFormatter();
  const promptForPermissions = useReminderPermissionPrompt();
  const [isFirstLaunch] = useState(useSettings().disclaimerAcceptedAt === null);

  async function finishRestore({ archive: { manifest } }: InspectedBackup): Promise<void> {
    // New tabs drop every selection of the replaced data. At first launch the navigator opens them by itself.
    if (!isFirstLaunch && navigation.isFocused()) navigation.reset({ routes: [{ name: 'Tabs' }] });
    const { date, time } = toLocalDateTime(manifest.createdAt);
    const dateText = formatDate(date, 'withYear').replaceAll(' ', NO_BREAK_SPACE);
    await dialog.inform({
      title: 'Backup restored',
      message: `Anything logged or changed after ${dateText} at ${formatTime(time)} isn’t in it, so a dose that was already taken may show as due.`,
    });
    if (manifest.counts.medications > 0) await promptForPermissions();
  }

  const { state, chooseFile, restore, cancel } = useRestore((backup) => void finishRestore(backup));

  async function confirmRestore(backup: InspectedBackup, currentCounts: EntryCounts): Promise<void> {
    const isConfirmed =
      currentCounts.people === 0 ||
      (await dialog.confirm({
        title: 'Replace your current data?',
        message: `${describeContents(currentCounts)} will be replaced. This can’t be undone.`,
        confirmLabel: 'Replace',
        isDestructive: true,
      }));
    if (isConfirmed) restore(backup);
  }

  function renderScreen(content: ReactElement, button?: ReactElement): ReactElement {
    return (
      <ActionScreen key={state.step} title={SCREEN_TITLE} onBack={() => navigation.goBack()} button={button}>
        {content}
      </ActionScreen>
    );
  }

  switch (state.step) {
    case 'choosing':
      return renderScreen(
        <RestoreSteps />,
        <Button label="Choose a backup" icon={FolderOpen} isBusy={state.isPicking} onPress={chooseFile} />,
      );
    case 'checking':
    case 'restoring':
      return (
        <ProgressScreen
          screenTitle={SCREEN_TITLE}
          title={PROGRESS_TITLES[state.step]}
          progress={state.progress}
          onCancel={cancel}
        />
      );
    case 'rejected': {
      const { title, userMessage } =
        state.error instanceof BackupError
          ? state.error
          : { title: 'This file couldn’t be opened', userMessage: 'If it’s in a cloud drive, download it first.' };
      return renderScreen(
        <ErrorState title={title} text={`${userMessage} Nothing was changed.`} />,
        <Button label="Choose another file" onPress={chooseFile} />,
      );
    }
    case 'failed':
      return renderScreen(
        <ErrorState
          title="Nothing was changed"
          error={state.error}
          text="The restore couldn’t finish. Check that the phone has free space, then try again."
          onRetry={() => restore(state.backup)}
        />,
      );
    case 'reviewing':
      if (countsQuery.isPending) return renderScreen(<LoadingState />);
      if (countsQuery.isError) return renderScreen(<ErrorState onRetry={() => void countsQuery.refetch()} />);
      return renderScreen(
        <>
          <BackupReview backup={state.backup} currentCounts={countsQuery.data} />
          <Button label="Choose another file" variant="quiet" size="compact" onPress={chooseFile} />
        </>,
        <Button
          label="Restore this backup"
          isBusy={state.isBusy}
          onPress={() => void confirmRestore(state.backup, countsQuery.data)}
        />,
      );
  }
}
