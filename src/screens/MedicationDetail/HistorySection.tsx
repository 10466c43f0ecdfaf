import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { ListGroup } from '../../components/Card';
import { DoseStatusBadge } from '../../components/DoseStatusBadge';
import { ListRow } from '../../components/ListRow';
import { preventNumberBreaks } from '../../components/preventNumberBreaks';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useDateFormatter } from '../../components/useDateFormatter';
import type { DoseRecord } from '../../domain/dose/dose';
import { DOSE_STATE_LABELS } from '../../domain/dose/doseState';
import { describeIntake, describeRecordedAmount, getRecordState } from '../../domain/overview/describeRecord';
import type { MedicationDetail } from '../../domain/overview/medicationDetail';
import { useNow } from '../../queries/useNow';
import { useSettings } from '../../queries/useSettings';
import { ActionRow } from '../forms/ActionRow';

const COLLAPSED_ROW_COUNT = 5;

function HistoryRow({ record, detail }: { record: DoseRecord; detail: MedicationDetail }): ReactElement {
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const { id, medicationId, date, time, note } = record;
  const state = getRecordState(record, detail.state.versions, useNow(), useSettings().lateThresholdMinutes);
  const title = `${formatter.formatRelativeDate(date, detail.today)}, ${formatter.formatTime(time)}`;
  const amount = describeRecordedAmount(record, detail.medication.name);
  const intake = describeIntake(record, formatter);

  function openDose(): void {
    if (record.slotId === null) navigation.navigate('AsNeededDose', { medicationId, doseId: id });
    else navigation.navigate('DoseDetail', { dose: { id, medicationId, date } });
  }

  return (
    <ListRow
      title={title}
      titleWeight="bold"
      subtitle={preventNumberBreaks(intake === null ? amount : `${amount}\n${intake}`)}
      value={<DoseStatusBadge state={state} />}
      hasChevron={false}
      accessibilityLabel={[title, amount, intake, note, DOSE_STATE_LABELS[state]].filter(Boolean).join(', ')}
      onPress={openDose}
    >
      {note !== '' && <Text variant="secondary" color="text">{`“${note}”`}</Text>}
    </ListRow>
  );
}

export function HistorySection({ detail }: { detail: MedicationDetail }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { latestRecords } = detail;
  const records = isExpanded ? latestRecords : latestRecords.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      <SectionHeader title="History" />
      <ListGroup>
        {records.length === 0 && (
          <ListRow title="No doses logged yet" subtitle="The doses you log will be listed here." />
        )}
        {records.map((record) => (
          <HistoryRow key={record.id} record={record} detail={detail} />
        ))}
        {latestRecords.length > COLLAPSED_ROW_COUNT && (
          <ActionRow
            icon={isExpanded ? ChevronUp : ChevronDown}
            label={isExpanded ? 'Show fewer' : `Show the last ${latestRecords.length}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </ListGroup>
    </>
  );
}
