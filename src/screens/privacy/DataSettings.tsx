import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useLastBackupText } from '../Backup/useLastBackupText';
import { AppLockRow } from './AppLockRow';
import { EraseRow } from './EraseRow';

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
          subtitle="Replace everything with a backup"
          accessibilityLabel="Restore"
          onPress={() => navigation.navigate('Restore')}
        />
        <AppLockRow />
        <EraseRow />
      </ListGroup>
    </>
  );
}
