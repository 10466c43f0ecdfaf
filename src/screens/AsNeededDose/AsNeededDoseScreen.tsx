import { useState, type ReactElement } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { useAsNeededDose } from '../../queries/useDoseDetail';
import { useServices } from '../../services/ServicesContext';
import { DosePlaceholder } from '../doses/DosePlaceholder';
import { AsNeededDoseForm } from './AsNeededDoseForm';

export function AsNeededDoseScreen({ route: { params } }: RootScreenProps<'AsNeededDose'>): ReactElement {
  const { device } = useServices();
  // One id per form, so that a double tap on Log records one dose.
  const [doseId] = useState(() => params.doseId ?? device.createId());
  const query = useAsNeededDose(params.medicationId, doseId);
  if (query.data === undefined) return <DosePlaceholder query={query} />;
  return <AsNeededDoseForm doseId={doseId} subject={query.data} initialRecord={query.data.record} />;
}
