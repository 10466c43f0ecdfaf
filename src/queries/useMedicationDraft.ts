import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readMedicationDraft, type MedicationDraft } from '../actions/medicationDraft';
import { useServices } from '../services/ServicesContext';

/** Reads the stored draft once for each `sessionId`. Its data is null when `shouldRead` is false. */
export function useMedicationDraft(sessionId: string, shouldRead: boolean): UseQueryResult<MedicationDraft | null> {
  const { files } = useServices();
  return useQuery({
    queryKey: ['medicationDraft', sessionId],
    queryFn: shouldRead ? () => readMedicationDraft(files) : skipToken,
    initialData: shouldRead ? undefined : null,
  });
}
