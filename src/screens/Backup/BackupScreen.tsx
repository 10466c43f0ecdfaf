import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import History from 'lucide-react-native/icons/history';
import Share from 'lucide-react-native/icons/share';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { createBackup, shareBackup, type BackupFile } from '../../actions/backup/createBackup';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, ListGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import type { RootScreenProps } from '../../navigation/routes';
import { useEntryCounts } from '../../queries/useEntryCounts';
import { useServices } from '../../services/ServicesContext';
import { ActionScreen } from './ActionScreen';
import { ContentsGrid } from './ContentsGrid';
import { Introduction } from './Introduction';
import { ProgressScreen } from './ProgressScreen';
import { useLastBackupText } from './useLastBackupText';
import { useProgress } from './useProgress';

const SCREEN_TITLE = 'Back up';

export function BackupScreen({ navigation }: RootScreenProps<'Backup'>): ReactElement {
  const services = useServices();
  const countsQuery = useEntryCounts();
  const lastBackupText = useLastBackupText();
  const { progress, track, cancel } = useProgress();
  const backup = useMutation({
    async mutationFn(existingFile: BackupFile | null) {
      const file = existingFile ?? (await track((options) => createBackup(services, options)));
      if (file !== null) await shareBackup(services, file);
      return file;
    },
  });
  const goBack = (): void => navigation.goBack();
  const startBackup = (): void => backup.mutate(null);

  function renderScreen(content: ReactElement, button?: ReactElement): ReactElement {
    return (
      <ActionScreen title={SCREEN_TITLE} onBack={goBack} button={button}>
        {content}
      </ActionScreen>
    );
  }

  if (progress !== null) {
    return (
      <ProgressScreen screenTitle={SCREEN_TITLE} title="Making your backup" progress={progress} onCancel={cancel} />
    );
  }
  if (backup.isError) {
    return renderScreen(
      <ErrorState
        title="The backup didn’t finish"
        error={backup.error}
        text="Your data is unchanged. Check that the phone has free space, then try again."
        onRetry={startBackup}
      />,
    );
  }
  if (backup.data) {
    return renderScreen(
      <EmptyState
        illustration="allDone"
        title="Backup made"
        text="Check that the file arrived somewhere other than this phone."
        secondaryAction={{ label: 'Share again', icon: Share, onPress: () => backup.mutate(backup.data) }}
      />,
      <Button label="Done" onPress={goBack} />,
    );
  }
  if (countsQuery.isPending) return renderScreen(<LoadingState />);
  if (countsQuery.isError) return renderScreen(<ErrorState onRetry={() => void countsQuery.refetch()} />);
  if (countsQuery.data.people === 0) {
    return renderScreen(
      <EmptyState
        illustration="people"
        title="Nothing to back up yet"
        text="Add a person and their medications, then come back to save a copy."
      />,
    );
  }
  return renderScreen(
    <>
      <Introduction
        icon={Archive}
        title="Keep a spare copy"
        text="If this phone is lost or replaced, one backup file brings everything back."
      />
      <Card>
        <ContentsGrid counts={countsQuery.data} />
      </Card>
      <ListGroup>
        <ListRow leading={<IconTile icon={History} tone="neutral" />} title={lastBackupText} />
      </ListGroup>
      <Banner
        kind="warning"
        icon={ShieldAlert}
        title="The file holds health data"
        text="It has no password, so anyone who gets it can read it. Save it somewhere private, such as your own cloud drive or computer."
      />
    </>,
    <Button label="Make a backup" icon={Share} isBusy={backup.isPending} onPress={startBackup} />,
  );
}
