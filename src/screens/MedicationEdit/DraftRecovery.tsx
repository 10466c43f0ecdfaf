import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { recoverMedicationDraft } from '../../actions/medicationDraft';
import { useServices } from '../../services/ServicesContext';

/** Reopens the medication editor that a restart interrupted. Mount it once, inside the navigator. */
export function DraftRecovery(): null {
  const services = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    recoverMedicationDraft(services).then(
      (draft) => {
        if (draft === null) return;
        const medicationId = draft.isNew ? undefined : draft.medicationId;
        navigation.navigate('MedicationEdit', { personId: draft.personId, medicationId, shouldRestoreDraft: true });
      },
      // The draft is still stored, so the next start tries again.
      () => undefined,
    );
  }, [navigation, services]);

  return null;
}
