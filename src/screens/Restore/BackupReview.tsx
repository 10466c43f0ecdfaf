import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InspectedBackup } from '../../actions/backup/inspectBackup';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { PersonAvatar } from '../../components/PersonAvatar';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useDateFormatter } from '../../components/useDateFormatter';
import type { EntryCounts } from '../../domain/backup/backupFormat';
import { describeContents } from '../../domain/backup/describeContents';
import { toLocalDateTime } from '../../domain/time/instant';
import { SPACING } from '../../theme/layout';
import { ContentsGrid } from '../Backup/ContentsGrid';
import { Introduction } from '../Backup/Introduction';

const MAX_LISTED_PERSON_COUNT = 12;

interface BackupReviewProps {
  backup: InspectedBackup;
  currentCounts: EntryCounts;
}

export function BackupReview({ backup: { archive, people }, currentCounts }: BackupReviewProps): ReactElement {
  const navigation = useNavigation();
  const { formatDate, formatTime } = useDateFormatter();
  const { date, time } = toLocalDateTime(archive.manifest.createdAt);
  const title = `Backup from ${formatDate(date, 'withYear')}`;
  useAnnouncement(title);
  return (
    <>
      <Introduction icon={ArchiveRestore} title={title} text={`Made at ${formatTime(time)}. The file is complete.`} />
      {people.length > 0 && (
        <Card style={styles.people}>
          {people.slice(0, MAX_LISTED_PERSON_COUNT).map((person) => (
            <View key={person.id} style={styles.person}>
              <PersonAvatar person={person} size={28} />
              <Text weight="semibold" style={styles.name}>
                {person.name}
              </Text>
            </View>
          ))}
        </Card>
      )}
      <Card>
        <ContentsGrid counts={archive.manifest.counts} />
      </Card>
      {currentCounts.people > 0 ? (
        <Banner
          kind="warning"
          title="This replaces what’s in the app now"
          text={`${describeContents(currentCounts)} will be removed. Nothing is merged.`}
          action={{ label: 'Back it up first', onPress: () => navigation.navigate('Backup') }}
        />
      ) : (
        <Banner text="The app has no people or medications yet, so nothing will be lost." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  people: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.sm },
  person: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  name: { flexShrink: 1 },
});
