import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import type { LabelReading } from '../../actions/readLabel';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { findDuplicate } from '../../domain/editor/findDuplicate';
import { MAX_PHOTO_COUNT } from '../../domain/medication/photo';
import { formatMedicationTitle } from '../../domain/medication/quantity';
import { useMedications } from '../../queries/useMedications';
import { useCalendarToday } from '../../queries/useNow';
import { usePeople } from '../../queries/usePeople';
import type { AdditionStatus } from './useLabelScan';

export function DuplicateNotice({ personId, name }: { personId: string; name: string }): ReactElement | null {
  const today = useCalendarToday();
  const person = usePeople().data?.find(({ id }) => id === personId);
  const medications = useMedications().data?.filter((medication) => medication.personId === personId) ?? [];
  const duplicate = findDuplicate(name, medications, today);
  if (person === undefined || duplicate === undefined) return null;
  return (
    <Banner
      kind="warning"
      title={`${person.name} already has ${formatMedicationTitle(duplicate)}`}
      text="For a refill, update that one instead. Adding this lists both, each with its own doses."
    />
  );
}

interface CutOffNoticeProps {
  reading: LabelReading;
  additionStatus: AdditionStatus;
  onAddPhoto: () => void;
}

export function CutOffNotice({ reading, additionStatus, onAddPhoto }: CutOffNoticeProps): ReactElement {
  const canAddPhoto = reading.photos.length < MAX_PHOTO_COUNT;
  const hasFailed = additionStatus === 'failed';
  const advice = canAddPhoto
    ? 'Turn the bottle and add a photo of the rest, with a few words overlapping.'
    : 'You can type the rest on the next screen.';
  return (
    <>
      <Banner
        kind={hasFailed ? 'error' : 'warning'}
        title={hasFailed ? 'That photo didn’t add anything' : 'Part of the label is cut off'}
        text={advice}
      />
      {canAddPhoto && (
        <Button
          label="Add another photo"
          icon={Camera}
          variant="tinted"
          size="compact"
          isBusy={additionStatus === 'pending'}
          onPress={onAddPhoto}
        />
      )}
    </>
  );
}
