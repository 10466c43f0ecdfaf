import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useLastBackupText } from '../Backup/useLastBackupText';
import { AppLockRow } from './AppLockRow';
import { EraseRow } from './EraseRow';

const RESTORE_TEXT = 'Replace everything with a backup';

export function DataSettings(): ReactElement {
  const navigation = useNavigation();
  const lastBackupText = useLastBackupText();
  return (
    <>
      <SectionHeader title="Your data" />
      <ListGroup>
        <ListRow
          title="Back up"
          subtitle={lastBackupText}
          accessibilityLabel={`Back up, ${lastBackupText}`}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          title="Restore"
          subtitle={RESTORE_TEXT}
          accessibilityLabel={`Restore, ${RESTORE_TEXT}`}
          onPress={() => navigation.navigate('Restore')}
        />
        <AppLockRow />
        <EraseRow />
      </ListGroup>
    </>
  );
}
