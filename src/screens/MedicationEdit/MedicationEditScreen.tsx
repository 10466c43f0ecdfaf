import { useMemo, useState, type ReactElement } from 'react';
import type { MedicationDraft } from '../../actions/medicationDraft';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { StackScreen } from '../../components/Screen';
import { createNewValues, createStoredValues } from '../../domain/editor/initialValues';
import { NotFoundError } from '../../domain/errors';
import type { MedicationPrefill } from '../../domain/medication/prefill';
import type { RootScreenProps } from '../../navigation/routes';
import { useEditorData, type EditorData } from '../../queries/useEditorData';
import { useMedicationDraft } from '../../queries/useMedicationDraft';
import { useCalendarToday } from '../../queries/useNow';
import { useSettings } from '../../queries/useSettings';
import { useServices } from '../../services/ServicesContext';
import { EditorSessionContext } from './editorSession';
import { MedicationEditor } from './MedicationEditor';

interface LoadedEditorProps {
  title: string;
  medicationId: string;
  loadedData: EditorData;
  draft: MedicationDraft | null;
  prefill?: MedicationPrefill;
}

function LoadedEditor({ title, medicationId, loadedData, draft, prefill }: LoadedEditorProps): ReactElement {
  const { createId } = useServices().device;
  const { defaultTimes } = useSettings();
  const today = useCalendarToday();
  // The form edits what it opened with, so a commit (its own included) does not change it.
  const [data] = useState(loadedData);
  const session = useMemo(
    () => ({
      data,
      context: { medicationId, personId: data.person.id, stored: data.state?.medication ?? null, today },
      slotDefaults: { defaultTimes, createId },
    }),
    [createId, data, defaultTimes, medicationId, today],
  );
  const [initialValues] = useState(() => {
    if (draft) return draft.values;
    if (data.state) return createStoredValues(data.state.medication, data, today);
    return createNewValues(prefill ?? { details: {} }, today, session.slotDefaults);
  });

  return (
    <EditorSessionContext value={session}>
      <MedicationEditor title={title} initialValues={initialValues} isRestored={draft !== null} />
    </EditorSessionContext>
  );
}

export function MedicationEditScreen({ navigation, route }: RootScreenProps<'MedicationEdit'>): ReactElement {
  const { personId, medicationId: storedId, prefill, shouldRestoreDraft = false } = route.params;
  const { device } = useServices();
  const [newId] = useState(() => device.createId());
  const { data: draft } = useMedicationDraft(route.key, shouldRestoreDraft);
  const medicationId = storedId ?? draft?.medicationId ?? newId;
  const { data, error, refetch } = useEditorData(personId, medicationId, route.key);
  const title = storedId === undefined ? 'New medication' : 'Edit medication';

  function renderUnloadedState(): ReactElement {
    if (storedId !== undefined && data?.state === null) {
      return <ErrorState error={new NotFoundError('medication', storedId)} />;
    }
    return error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <LoadingState />;
  }

  if (data === undefined || draft === undefined || (storedId !== undefined && data.state === null)) {
    return (
      <StackScreen title={title} onCancel={() => navigation.goBack()}>
        {renderUnloadedState()}
      </StackScreen>
    );
  }
  return <LoadedEditor title={title} medicationId={medicationId} loadedData={data} draft={draft} prefill={prefill} />;
}
