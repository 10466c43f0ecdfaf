import Bell from 'lucide-react-native/icons/bell';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { MedicationIcon } from '../../components/MedicationIcon';
import { PersonAvatar } from '../../components/PersonAvatar';
import { preventNumberBreaks } from '../../components/preventNumberBreaks';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDateFormatter } from '../../components/useDateFormatter';
import { getDayProgress } from '../../domain/dose/dayProgress';
import { describeMedicationCount, describeRestOfDay, listDosesToLog } from '../../domain/overview/describePerson';
import type { PersonOverview } from '../../domain/overview/overview';
import { formatCount } from '../../domain/text/phrases';
import type { Instant } from '../../domain/time/instant';
import { useNow } from '../../queries/useNow';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { BadgeList, type BadgeContent } from '../medications/BadgeList';
import { MARK_APPEARANCES } from '../medications/markAppearances';

/** One row on the narrowest phone. */
const MAX_TILE_COUNT = 6;
const TILE_SIZE = 36;

function getCircleSize(isLargeText: boolean): number {
  return isLargeText ? 64 : 52;
}

function listBadges({ person, currentMedications, doses }: PersonOverview, now: Instant): BadgeContent[] {
  const badges: BadgeContent[] = [];
  const unloggedCount = listDosesToLog(doses, now).length;
  if (unloggedCount > 0)
    badges.push({ icon: Bell, tone: 'primary', label: `${formatCount(unloggedCount, 'dose')} to log` });
  const lowCount = currentMedications.filter(({ forecast }) => forecast?.isLow).length;
  if (lowCount > 0) badges.push({ ...MARK_APPEARANCES.lowSupply, label: `${lowCount} running low` });
  if (!person.areRemindersOn) badges.push({ ...MARK_APPEARANCES.remindersOff, label: 'Reminders off' });
  return badges;
}

function DayProgressRing({ doses }: Pick<PersonOverview, 'doses'>): ReactElement | null {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { loggedCount, doseCount } = getDayProgress(doses);
  if (doseCount === 0) return null;
  return (
    <View
      role="img"
      aria-label={`${loggedCount} of ${formatCount(doseCount, 'dose')} logged today`}
      style={styles.ring}
    >
      <ProgressRing progress={loggedCount / doseCount} size={getCircleSize(isLargeText)} strokeWidth={4}>
        <Text aria-hidden variant="label" weight="bold" color="text" maxScale={isLargeText ? 1.3 : 1.1}>
          {`${loggedCount}/${doseCount}`}
        </Text>
      </ProgressRing>
    </View>
  );
}

interface PersonCardProps {
  overview: PersonOverview;
  onOpen: (personId: string) => void;
}

export const PersonCard = memo(function PersonCard({ overview, onOpen }: PersonCardProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const formatter = useDateFormatter();
  const now = useNow();
  const { person, currentMedications, doses } = overview;
  const restOfDay = currentMedications.length > 0 ? describeRestOfDay(doses, now, formatter) : null;
  const badges = listBadges(overview, now);
  const iconCount = currentMedications.length > MAX_TILE_COUNT ? MAX_TILE_COUNT - 1 : currentMedications.length;

  return (
    <Touchable onPress={() => onOpen(person.id)}>
      <Card>
        <View style={styles.header}>
          <PersonAvatar person={person} size={getCircleSize(isLargeText)} />
          <View style={styles.titles}>
            <Text variant="section">{person.name}</Text>
            <Text variant="secondary">{describeMedicationCount(overview)}</Text>
          </View>
          <DayProgressRing doses={doses} />
        </View>
        {iconCount > 0 && (
          <View aria-hidden style={styles.tiles}>
            {currentMedications.slice(0, iconCount).map(({ medication }) => (
              <MedicationIcon key={medication.id} {...medication.appearance} size={TILE_SIZE} />
            ))}
            {iconCount < currentMedications.length && (
              <View style={styles.overflowTile}>
                <Text variant="label" weight="bold" maxScale={1.2}>{`+${currentMedications.length - iconCount}`}</Text>
              </View>
            )}
          </View>
        )}
        <BadgeList badges={badges} />
        {restOfDay !== null && <Text variant="secondary">{preventNumberBreaks(restOfDay)}</Text>}
      </Card>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, isLargeText }) => ({
  header: isLargeText ? { gap: SPACING.md } : { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  // The ring follows the name in reading order, also where it is drawn above the name.
  ring: isLargeText ? { position: 'absolute', top: 0, right: 0 } : {},
  titles: isLargeText ? {} : { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  overflowTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    backgroundColor: colors.surfaceMuted,
  },
}));
