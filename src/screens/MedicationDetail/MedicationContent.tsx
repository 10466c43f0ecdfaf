import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import ScanText from 'lucide-react-native/icons/scan-text';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/Card';
import { MedicationIcon } from '../../components/MedicationIcon';
import { MedicationTitle } from '../../components/MedicationTitle';
import { PersonLine } from '../../components/PersonLine';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useDateFormatter } from '../../components/useDateFormatter';
import { needsVerification } from '../../domain/medication/medication';
import type { MedicationDetail } from '../../domain/overview/medicationDetail';
import { describeEnd, describePause, UNVERIFIED_LABEL } from '../../domain/overview/medicationMarks';
import { countsFromAnchor } from '../../domain/schedule/expandSchedule';
import { SCAN_DISCLAIMER } from '../../domain/text/disclaimer';
import { useSettings } from '../../queries/useSettings';
import { AdherenceCalendar } from '../adherence/AdherenceCalendar';
import { ActionRow } from '../forms/ActionRow';
import { ProfileHeader } from '../medications/ProfileHeader';
import { DetailsSection } from './DetailsSection';
import { HistorySection } from './HistorySection';
import { PauseSheet } from './PauseSheet';
import { ResumeSheet } from './ResumeSheet';
import { ScheduleCard } from './ScheduleCard';
import { SupplyCard } from './SupplyCard';
import { useMedicationCommands } from './useMedicationCommands';

function RemindersRow({
  detail,
  onChange,
}: {
  detail: MedicationDetail;
  onChange: (isOn: boolean) => void;
}): ReactElement {
  const { medication, person } = detail;
  const personNote = person.areRemindersOn ? undefined : `All reminders for ${person.name} are off`;
  const subtitle = useSettings().areRemindersOn ? personNote : 'All reminders are off in Settings';
  return <SwitchRow title="Reminders" subtitle={subtitle} value={medication.areRemindersOn} onChange={onChange} />;
}

export function MedicationContent({
  detail,
  onDelete,
}: {
  detail: MedicationDetail;
  onDelete: () => void;
}): ReactElement {
  const formatter = useDateFormatter();
  const commands = useMedicationCommands(detail);
  const [openSheet, setOpenSheet] = useState<'pause' | 'resume' | null>(null);
  const { medication, person, status, state, today } = detail;
  const pauseTitle = describePause(detail, formatter);
  const endTitle = describeEnd(detail, formatter);
  const closeSheet = (): void => setOpenSheet(null);

  function resume(): void {
    // On the pause's first day both ways of resuming give the same doses.
    if (countsFromAnchor(medication.schedule) && medication.pause?.startDate !== today) setOpenSheet('resume');
    else commands.resume();
  }

  return (
    <>
      <ProfileHeader picture={<MedicationIcon {...medication.appearance} size={72} />}>
        <MedicationTitle name={medication.name} strength={medication.strength} variant="title" />
        <PersonLine person={person} details={medication.purpose === '' ? [] : [medication.purpose]} />
      </ProfileHeader>
      {needsVerification(medication) && (
        <Banner
          kind="warning"
          icon={ScanText}
          title={UNVERIFIED_LABEL}
          text={SCAN_DISCLAIMER.text}
          action={{ label: 'I checked against the label', onPress: commands.verify }}
        />
      )}
      {pauseTitle !== null && (
        <Banner
          icon={Pause}
          title={pauseTitle}
          text="No doses or reminders while it is paused."
          action={{ label: 'Resume', onPress: resume }}
        />
      )}
      {endTitle !== null && (
        <Banner
          icon={Archive}
          title={endTitle}
          text="It is listed under Past, with its history."
          action={{ label: 'Move to current', onPress: commands.markCurrent }}
        />
      )}
      <ScheduleCard detail={detail} />
      <AdherenceCalendar medicationId={medication.id} />
      <SupplyCard overview={detail} />
      <HistorySection detail={detail} />
      <DetailsSection detail={detail} />
      <SectionHeader title="Manage" />
      <ListGroup>
        {status !== 'past' && <RemindersRow detail={detail} onChange={commands.setReminders} />}
        {status === 'active' && <ActionRow icon={Pause} label="Pause" onPress={() => setOpenSheet('pause')} />}
        {status === 'paused' && <ActionRow icon={Play} label="Resume now" onPress={resume} />}
        {status === 'paused' && (
          <ActionRow icon={CalendarClock} label="Set the resume date" onPress={() => setOpenSheet('pause')} />
        )}
        {status !== 'past' && <ActionRow icon={Archive} label="Mark as past" onPress={commands.markPast} />}
        <ActionRow icon={Trash} label="Delete medication" isDestructive onPress={onDelete} />
      </ListGroup>
      {openSheet === 'pause' && <PauseSheet state={state} onClose={closeSheet} />}
      {openSheet === 'resume' && <ResumeSheet state={state} onClose={closeSheet} />}
    </>
  );
}
