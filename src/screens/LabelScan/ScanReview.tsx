import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import type { LabelReading } from '../../actions/readLabel';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/Card';
import { StackScreen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useDateFormatter } from '../../components/useDateFormatter';
import { createScheduleProposal, type ScheduleProposal } from '../../domain/label/createScheduleProposal';
import type { ParsedLabel } from '../../domain/label/parsedLabel';
import { FORM_DEFAULTS } from '../../domain/medication/forms';
import type { MedicationPrefill } from '../../domain/medication/prefill';
import { listCandidates } from '../../domain/scan/candidates';
import { listSourcePhotos } from '../../domain/scan/scanPhoto';
import { createScanPrefill, listSelectedFields, type Choices } from '../../domain/scan/selection';
import { useCalendarToday } from '../../queries/useNow';
import { useSettings } from '../../queries/useSettings';
import { useServices } from '../../services/ServicesContext';
import { Footnote } from '../forms/Footnote';
import { CandidateRow } from './CandidateRow';
import { LabelPhotos } from './LabelPhotos';
import { CutOffNotice, DuplicateNotice } from './ReviewNotices';
import type { AdditionStatus } from './useLabelScan';

const TITLE = 'Check the scan';

interface ScanReviewProps {
  personId: string;
  reading: LabelReading;
  additionStatus: AdditionStatus;
  onAddPhoto: () => void;
  onRetake: () => void;
  onContinue: (prefill: MedicationPrefill) => void;
}

function useScheduleProposal({ parsedDirections, form }: ParsedLabel): ScheduleProposal | null {
  const { createId } = useServices().device;
  const { defaultTimes } = useSettings();
  const today = useCalendarToday();
  const fallbackUnit = FORM_DEFAULTS[form ?? 'other'].unit;
  return useMemo(
    () => createScheduleProposal(parsedDirections, { defaultTimes, today, createId, fallbackUnit }),
    [createId, defaultTimes, fallbackUnit, parsedDirections, today],
  );
}

export function ScanReview(props: ScanReviewProps): ReactElement {
  const { personId, reading, additionStatus, onAddPhoto, onRetake, onContinue } = props;
  const { label } = reading;
  const navigation = useNavigation();
  const [choices, setChoices] = useState<Choices>({});
  const [shouldKeepPhotos, setShouldKeepPhotos] = useState(false);
  const proposal = useScheduleProposal(label);
  const candidates = listCandidates(label, proposal, useDateFormatter());
  const selectedFields = listSelectedFields(candidates, choices);
  const sourcePhotos = listSourcePhotos(label, reading.photos);
  const isAddingPhoto = additionStatus === 'pending';
  useAnnouncement(TITLE);

  function submitSelection(): void {
    const photos = shouldKeepPhotos ? sourcePhotos.map(({ filePath, kind }) => ({ filePath, kind })) : [];
    onContinue({ ...createScanPrefill(label, proposal, selectedFields), photos });
  }

  return (
    <StackScreen
      title={TITLE}
      onBack={() => navigation.goBack()}
      action={{ label: 'Retake', onPress: onRetake, isDisabled: isAddingPhoto }}
      footer={<Button label="Continue" isDisabled={isAddingPhoto} onPress={submitSelection} />}
    >
      <LabelPhotos photos={sourcePhotos} />
      {label.isCutOff && <CutOffNotice reading={reading} additionStatus={additionStatus} onAddPhoto={onAddPhoto} />}
      {label.name && <DuplicateNotice personId={personId} name={label.name.value} />}
      {!reading.isCatalogAvailable && (
        <Banner title="Catalog unavailable" text="The name and strength are shown exactly as they were read." />
      )}
      <ListGroup>
        {candidates.map((candidate) => (
          <CandidateRow
            key={candidate.field}
            candidate={candidate}
            isSelected={selectedFields.includes(candidate.field)}
            disabledReason={
              candidate.field === 'schedule' && !selectedFields.includes('directions')
                ? 'Left out with the directions it came from.'
                : undefined
            }
            onChange={(isSelected) => setChoices({ ...choices, [candidate.field]: isSelected })}
          />
        ))}
      </ListGroup>
      <Footnote
        text={`Scans can be wrong. Check against the label.${proposal ? '' : ' You’ll set the schedule next.'}`}
      />
      <ListGroup>
        <SwitchRow
          title={sourcePhotos.length > 1 ? 'Keep as bottle photos' : 'Keep as bottle photo'}
          value={shouldKeepPhotos}
          onChange={setShouldKeepPhotos}
        />
      </ListGroup>
    </StackScreen>
  );
}
