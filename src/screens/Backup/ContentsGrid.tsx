import CircleCheck from 'lucide-react-native/icons/circle-check';
import ImageIcon from 'lucide-react-native/icons/image';
import Pill from 'lucide-react-native/icons/pill';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import type { EntryCounts } from '../../domain/backup/backupFormat';
import { listContents } from '../../domain/backup/describeContents';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/layout';

const ICONS = { people: Users, medications: Pill, doses: CircleCheck, photos: ImageIcon };

export function ContentsGrid({ counts }: { counts: EntryCounts }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {listContents(counts).map(({ collectionName, amount, noun }) => (
        <View key={collectionName} accessible role="group" aria-label={`${amount} ${noun}`} style={styles.cell}>
          <IconTile icon={ICONS[collectionName]} />
          <View style={styles.texts}>
            <Text variant="section">{amount}</Text>
            <Text variant="secondary">{noun}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.lg },
  cell: {
    flexGrow: 1,
    flexBasis: isLargeText ? '100%' : '50%',
    minWidth: 148,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
}));
