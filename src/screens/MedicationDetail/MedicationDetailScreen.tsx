import type { ReactElement } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { StackScreen } from '../../components/Screen';
import { formatMedicationTitle } from '../../domain/medication/quantity';
import type { RootScreenProps } from '../../navigation/routes';
import { useMedicationDetail } from '../../queries/useOverviews';
import { RemovedState } from '../medications/RemovedState';
import { useDeletion } from '../medications/useDeletion';
import { MedicationContent } from './MedicationContent';

export function MedicationDetailScreen({ navigation, route }: RootScreenProps<'MedicationDetail'>): ReactElement {
  const { medicationId } = route.params;
  const goBack = (): void => navigation.goBack();
  const deletion = useDeletion(goBack);
  // The screen keeps its content while it closes after its own deletion.
  const isDeleting = deletion.isPending || deletion.data === true;
  const { data: detail, isError, error, refetch } = useMedicationDetail(medicationId, !isDeleting);

  function renderPlaceholder(): ReactElement {
    if (isError) return <ErrorState error={error} onRetry={() => void refetch()} />;
    return detail === null ? (
      <RemovedState subject="medication" onBack={goBack} />
    ) : (
      <LoadingState label="Loading the medication" />
    );
  }

  if (!detail || isError) return <StackScreen onBack={goBack}>{renderPlaceholder()}</StackScreen>;
  const { medication } = detail;

  function deleteMedication(): void {
    if (!isDeleting) deletion.mutate({ name: formatMedicationTitle(medication), medicationId });
  }

  return (
    <StackScreen
      scrolledTitle={medication.name}
      onBack={goBack}
      action={{
        label: 'Edit',
        onPress: () => navigation.navigate('MedicationEdit', { personId: medication.personId, medicationId }),
      }}
    >
      <MedicationContent detail={detail} onDelete={deleteMedication} />
    </StackScreen>
  );
}
