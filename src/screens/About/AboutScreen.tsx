import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { StackScreen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/layout';
import { CatalogCard } from './CatalogCard';
import { Disclaimer } from './Disclaimer';
import { NoticeRow } from './NoticeRow';

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactElement {
  return (
    <StackScreen title="About" onBack={() => navigation.goBack()}>
      <SectionHeader title="Disclaimer" />
      <Card style={styles.notices}>
        <Disclaimer />
      </Card>
      <SectionHeader title="Privacy" />
      <Card style={styles.notices}>
        <NoticeRow
          icon={Lock}
          title="Stays on this phone"
          text="The app never connects to the internet. It has no account, ads or tracking. Reports and backups go only where you send them."
        />
        <NoticeRow
          icon={Smartphone}
          title="Your phone’s own backup"
          text="On an iPhone, the phone’s iCloud or computer backup includes this data, so it moves to your next phone. On Android, the data is left out of cloud backups, so save a backup in Settings before you change phones."
        />
      </Card>
      <SectionHeader title="Catalog" />
      <CatalogCard />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACING.lg } });
