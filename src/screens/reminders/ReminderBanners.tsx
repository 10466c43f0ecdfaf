import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Globe from 'lucide-react-native/icons/globe';
import { useSyncExternalStore, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listPermissionProblems } from '../../actions/reminders/permissionActions';
import { Banner } from '../../components/Banner';
import { describeTimeZone } from '../../domain/reminder/describeTimeZone';
import { formatCount } from '../../domain/text/phrases';
import { useReminderStatus } from '../../queries/useReminderStatus';
import { useSettings } from '../../queries/useSettings';
import { useServices } from '../../services/ServicesContext';
import { SPACING } from '../../theme/layout';
import { PERMISSION_TEXTS } from './permissionTexts';
import { SyncFailureBanner } from './SyncFailureBanner';
import { useReminderActions } from './useReminderActions';

/** The margin belongs to each banner, so that Today has no gap when there is none. */
function SpacedBanner(props: ComponentProps<typeof Banner>): ReactElement {
  return (
    <View style={styles.banner}>
      <Banner {...props} />
    </View>
  );
}

function TimeZoneBanner(): ReactElement | null {
  const { clock } = useServices();
  const { acknowledgedTimeZone } = useSettings();
  const { saveSettings } = useReminderActions();
  const timeZone = useSyncExternalStore(clock.subscribe, clock.getTimeZone);
  if (acknowledgedTimeZone === null || acknowledgedTimeZone === timeZone) return null;
  return (
    <SpacedBanner
      icon={Globe}
      title={`Now on ${describeTimeZone(timeZone)} time`}
      text="Your time zone changed. Doses and reminders follow the local clock, and history stays as it was."
      onDismiss={() => saveSettings({ acknowledgedTimeZone: timeZone })}
    />
  );
}

function DeliveryBanners(): ReactElement {
  const navigation = useNavigation();
  const { areRemindersOn } = useSettings();
  const { permissions, plan, error } = useReminderStatus();
  const { fixProblem } = useReminderActions();
  const [problem] = permissions === null || !areRemindersOn ? [] : listPermissionProblems(permissions);
  // Before the first schedule, the editor has yet to ask.
  const isProblemShown = problem !== undefined && (problem === 'denied' || plan?.hasDoses === true);
  // iOS can reject requests until notifications are allowed, and then the permission is what the user must fix.
  const isFailureShown = error !== null && problem !== 'notAsked' && problem !== 'denied';
  const uncoveredCount = plan?.uncoveredDoses.length ?? 0;
  return (
    <>
      {isProblemShown && (
        <SpacedBanner
          kind="warning"
          icon={problem === 'inexactAlarms' ? undefined : BellOff}
          title={PERMISSION_TEXTS[problem].title}
          text={PERMISSION_TEXTS[problem].text}
          action={{ label: PERMISSION_TEXTS[problem].actionLabel, onPress: () => void fixProblem(problem) }}
        />
      )}
      {isFailureShown && (
        <View style={styles.banner}>
          <SyncFailureBanner />
        </View>
      )}
      {uncoveredCount > 0 && (
        <SpacedBanner
          kind="warning"
          title={`${formatCount(uncoveredCount, 'dose has', 'doses have')} no reminder yet`}
          text="This phone can’t hold a reminder for every dose time. The earliest are set, and more follow each time you open the app."
          action={{ label: 'See which doses', onPress: () => navigation.navigate('ReminderCheck') }}
        />
      )}
    </>
  );
}

/** Everything that Today must say about reminders. It renders nothing when all is well. */
export function ReminderBanners(): ReactElement {
  return (
    <>
      <DeliveryBanners />
      <TimeZoneBanner />
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginTop: SPACING.sm } });
