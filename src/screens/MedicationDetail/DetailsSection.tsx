import type { ReactElement } from 'react';
import { ListGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useDateFormatter } from '../../components/useDateFormatter';
import { FORM_LABELS, ROUTE_LABELS } from '../../domain/medication/forms';
import { getEndDate } from '../../domain/medication/medication';
import { formatQuantity } from '../../domain/medication/quantity';
import type { MedicationDetail } from '../../domain/overview/medicationDetail';
import { formatCount } from '../../domain/text/phrases';
import { PhotoStrip } from '../photos/PhotoStrip';

export function DetailsSection({ detail }: { detail: MedicationDetail }): ReactElement {
  const { formatDate } = useDateFormatter();
  const { medication, forecast, photos } = detail;
  const { dispensedQuantity, schedule } = medication;
  const endDate = getEndDate(medication);
  const texts = { Notes: medication.notes, Prescriber: medication.prescriber };
  const facts = {
    Form: FORM_LABELS[medication.form],
    Route: ROUTE_LABELS[medication.route],
    'Start date': formatDate(medication.startDate, 'withYear'),
    'End date': endDate && formatDate(endDate, 'withYear'),
    Dispensed: dispensedQuantity === null ? null : formatQuantity(dispensedQuantity, schedule.unit),
    'Low-supply notice': forecast && `${formatCount(medication.supplyNoticeDayCount, 'day')} ahead`,
    'RxNorm code': medication.catalogId,
  };
  return (
    <>
      <SectionHeader title="Details" />
      <PhotoStrip photos={photos} />
      <ListGroup>
        {Object.entries(texts).map(
          ([label, text]) => text !== '' && <ListRow key={label} label={label} title={text} />,
        )}
        {Object.entries(facts).map(
          ([title, value]) => value !== null && <ListRow key={title} title={title} value={value} />,
        )}
      </ListGroup>
    </>
  );
}
